/** Kept until the next export: removing it would close its print dialog. */
let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog, which saves PDFs. expo-print would print the app. */
export const sharePdf = async (html: string): Promise<void> => {
  const printed = document.createElement("iframe");
  frame?.remove();
  frame = printed;
  printed.style.display = "none";
  printed.srcdoc = html;
  await new Promise((resolve) => {
    printed.onload = resolve;
    document.body.append(printed);
  });
  printed.contentWindow?.print();
};
