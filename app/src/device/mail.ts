import { composeAsync, isAvailableAsync } from "expo-mail-composer";

export type MailDraft = { to: string; subject: string; body: string };

/** Resolves to whether the device had a mail app to open it in. */
export const openMailDraft = async ({
  to,
  subject,
  body,
}: MailDraft): Promise<boolean> => {
  if (!(await isAvailableAsync())) return false;
  await composeAsync({ recipients: [to], subject, body });
  return true;
};
