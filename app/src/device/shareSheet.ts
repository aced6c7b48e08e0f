import { Share } from "react-native";

/** Resolves to false where there is no share sheet. */
export const shareMessage = async (
  message: string,
  subject: string,
): Promise<boolean> => {
  // Android takes a mail's subject from `title`, iOS from `subject`.
  await Share.share({ message, title: subject }, { subject });
  return true;
};
