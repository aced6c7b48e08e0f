import type { MailDraft } from "./mail";

// expo-mail-composer writes spaces as "+" here, which mail programs keep.
export const openMailDraft = async ({
  to,
  subject,
  body,
}: MailDraft): Promise<boolean> => {
  const text = encodeURIComponent(body.replaceAll("\n", "\r\n"));
  const url = `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${text}`;
  return window.open(url) !== null;
};
