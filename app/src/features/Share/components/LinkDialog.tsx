import { rowCountOf } from "@paper-tape/common/tape/state";
import type { FC } from "react";
import { type ButtonProps, Text } from "react-native-paper";

import { ActionButton } from "@/components/ActionButton";
import { Dialog } from "@/components/Dialog";
import { useLook } from "@/context/LookContext";
import { relayAddress } from "@/device/relayAddress";
import { lineCountText } from "@/features/Sheets/services/lineCountText";
import { useNumberFormat } from "@/state/pro";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { type LinkAction, useOwnLink } from "../hooks/useOwnLink";
import { linkUrl } from "../services/linkUrl";
import { useShareStyles } from "../styles/useShareStyles";
import { ConflictDialog } from "./ConflictDialog";
import { LinkDetails } from "./LinkDetails";
import { Problem } from "./Problem";

type LinkDialogProps = {
  sheet: SheetStore;
  /** A sheet has one link. This shows it with its edit token. */
  isEditable: boolean;
  onDismiss: () => void;
};

export const LinkDialog: FC<LinkDialogProps> = ({
  sheet,
  isEditable,
  onDismiss,
}) => {
  const styles = useShareStyles();
  const { colors } = useLook();
  const format = useNumberFormat();
  const link = useOwnLink(sheet, format);

  const { name, state } = sheet.getState();
  const { status, running } = link;
  const host = relayAddress()?.replace(/^\w+:\/\/|\/+$/g, "");
  const access = host ? link.access : undefined;
  const hasTheirChanges = status === "ahead" || status === "diverged";

  const renderButton = (action: LinkAction, props: Partial<ButtonProps>) => (
    <ActionButton
      loading={running === action}
      disabled={running !== undefined}
      onPress={() => link.run(action)}
      testID={`link-${action}`}
      {...props}
    >
      {t(`share.link.${action}`)}
    </ActionButton>
  );

  if (link.conflict) {
    return (
      <ConflictDialog
        sheet={sheet}
        format={format}
        theirs={link.conflict}
        onDismiss={link.dismissConflict}
        onResolved={onDismiss}
      />
    );
  }

  return (
    <Dialog
      title={t(isEditable ? "share.menu.editable" : "share.menu.link")}
      onDismiss={onDismiss}
      actions={
        <>
          {(access || link.isUnanswered) &&
            renderButton("stop", { textColor: colors.negative })}
          <ActionButton onPress={onDismiss} testID="link-close">
            {t("general.close")}
          </ActionButton>
          {host && !access && renderButton("create", { mode: "contained" })}
        </>
      }
    >
      {link.isGone && <Text variant="bodyLarge">{t("share.link.gone")}</Text>}
      {host && !access && (
        <Text variant="bodyLarge">
          {t("share.link.uploads", {
            name,
            host,
            lines: lineCountText(rowCountOf(state), format),
          })}
        </Text>
      )}
      {host && (isEditable || !access) && (
        <Text style={styles.muted}>
          {t(isEditable ? "share.link.editors" : "share.link.viewers")}
        </Text>
      )}
      {access && (
        <LinkDetails
          url={linkUrl(
            access.linkId,
            isEditable ? access.editToken : undefined,
          )}
          name={name}
          status={status ?? (link.isChecking ? "checking" : undefined)}
        >
          {hasTheirChanges &&
            renderButton("load", {
              mode: "contained",
              style: styles.wideButton,
            })}
          {status !== "ahead" &&
            renderButton("update", {
              mode: status === "behind" ? "contained" : "outlined",
              style: styles.wideButton,
            })}
        </LinkDetails>
      )}
      {link.isUnanswered && (
        <Text style={styles.muted}>{t("share.link.unanswered")}</Text>
      )}
      {link.problem && <Problem text={link.problem} />}
    </Dialog>
  );
};
