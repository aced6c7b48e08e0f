import { sheetText } from "@paper-tape/common/share/text";
import { type FC, useState } from "react";

import { ActionMenu, type MenuAction } from "@/components/ActionMenu";
import { IconAction } from "@/components/IconAction";
import { useNumberFormat } from "@/state/pro";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import {
  sendCsv,
  sendMessage,
  sendPdf,
  sendTextFile,
} from "../services/exports";
import { ImageDialog } from "./ImageDialog";
import { LinkDialog } from "./LinkDialog";

/** Chat apps cut long messages without a word. In characters. */
const OFFER_FILE_ABOVE = 1500;
const ONLY_FILE_ABOVE = 50_000;

const WAYS = [
  { way: "text", icon: "text-long" },
  { way: "image", icon: "image-outline" },
  { way: "link", icon: "link-variant" },
  { way: "editable", icon: "link-variant-plus", needsPro: true },
  { way: "pdf", icon: "file-pdf-box", needsPro: true },
  { way: "csv", icon: "file-delimited-outline", needsPro: true },
] as const;

type Way = (typeof WAYS)[number]["way"];

type ShareButtonProps = { sheet: SheetStore };

/** It reads the sheet only when pressed, so that it costs a key press nothing. */
export const ShareButton: FC<ShareButtonProps> = ({ sheet }) => {
  const format = useNumberFormat();
  const [open, setOpen] = useState<Way | "menu" | null>(null);

  const handleDismiss = (): void => setOpen(null);

  const withText = (send: (text: string, name: string) => unknown): void => {
    const { name, state } = sheet.getState();
    send(sheetText(name, state.tape, format), name);
  };

  const handleText = (text: string, name: string): void => {
    if (text.length > ONLY_FILE_ABOVE) void sendTextFile(text, name);
    else if (text.length > OFFER_FILE_ABOVE) setOpen("text");
    else void sendMessage(text, name);
  };

  const handleWay = (way: Way): void => {
    if (way === "text") withText(handleText);
    else if (way === "pdf") void sendPdf(sheet.getState(), format);
    else if (way === "csv") void sendCsv(sheet.getState());
    else setOpen(way);
  };

  const ways = WAYS.map(({ way, ...action }): MenuAction => ({
    ...action,
    label: t(`share.menu.${way}`),
    testID: `share-${way}`,
    onPress: () => handleWay(way),
  }));

  const longTextWays: MenuAction[] = [
    {
      label: t("share.longText.message"),
      icon: "message-text-outline",
      testID: "text-message",
      onPress: () => withText(sendMessage),
    },
    {
      label: t("share.longText.file"),
      icon: "file-document-outline",
      testID: "text-file",
      onPress: () => withText(sendTextFile),
    },
  ];

  return (
    <>
      <IconAction
        icon="share-variant"
        label={t("share.title")}
        onPress={() => setOpen("menu")}
        testID="share"
      />
      {(open === "menu" || open === "text") && (
        <ActionMenu
          title={t(open === "menu" ? "share.title" : "share.longText.title")}
          actions={open === "menu" ? ways : longTextWays}
          onDismiss={handleDismiss}
        />
      )}
      {open === "image" && (
        <ImageDialog sheet={sheet} onDismiss={handleDismiss} />
      )}
      {(open === "link" || open === "editable") && (
        <LinkDialog
          sheet={sheet}
          isEditable={open === "editable"}
          onDismiss={handleDismiss}
        />
      )}
    </>
  );
};
