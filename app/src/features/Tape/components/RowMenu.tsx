import { displayRows } from "@paper-tape/common/share/rows";
import { rowText } from "@paper-tape/common/share/text";
import { LIMITS } from "@paper-tape/common/tape/limits";
import { HIGHLIGHTS } from "@paper-tape/common/tape/line";
import { type FC, useState } from "react";

import { ActionMenu, type MenuAction } from "@/components/ActionMenu";
import { TextPrompt } from "@/components/TextPrompt";
import { useIsPro } from "@/state/pro";
import { t } from "@/translations/t";

import { useTape } from "../hooks/useTape";
import {
  COMMAND_ICONS,
  commandsFor,
  COPY_COMMANDS,
  type RowCommand,
  runRowCommand,
} from "../services/rowCommands";

const SWATCHES = {
  yellow: "#eab308",
  green: "#22c55e",
  red: "#ef4444",
  blue: "#3b82f6",
};

export type OpenRowMenu = {
  index: number;
  page: "commands" | "comment" | "highlight";
};

type RowMenuProps = OpenRowMenu & {
  onChange: (menu: OpenRowMenu | null) => void;
};

export const RowMenu: FC<RowMenuProps> = ({ index, page, onChange }) => {
  const control = useTape();
  const isPro = useIsPro();
  const [{ state }] = useState(control.store.getState);

  const [row] = displayRows(state.tape, control.format, index, index + 1);
  if (!row) return null;
  const number = String(index + 1);
  const title = `${t("tape.line", { number })}:  ${rowText({ ...row, comment: "", highlight: undefined })}`;

  const handleDismiss = (): void => onChange(null);

  const actionOfCommand = (command: RowCommand): MenuAction => {
    const hasPage = command === "comment" || command === "highlight";
    return {
      label: t(`tape.actions.${command}`),
      icon: COMMAND_ICONS[command],
      testID: `action-${command}`,
      isDestructive: command === "delete" || command === "drop",
      needsPro: hasPage,
      onPress: () =>
        hasPage
          ? onChange({ index, page: command })
          : runRowCommand(control, command, index),
    };
  };

  if (page === "comment") {
    return (
      <TextPrompt
        title={t("tape.commentTitle", { number })}
        label={t("tape.actions.comment")}
        initialText={row.comment}
        maxLength={LIMITS.commentLength}
        isMultiline
        onSave={(comment) =>
          control.dispatch({ type: "comment", index, comment })
        }
        onDismiss={handleDismiss}
      />
    );
  }

  if (page === "highlight") {
    const colours = [...HIGHLIGHTS, undefined].map((highlight): MenuAction => ({
      label: t(`tape.highlights.${highlight ?? "none"}`),
      icon:
        highlight === row.highlight
          ? "check-circle"
          : highlight
            ? "circle"
            : "circle-off-outline",
      iconColor: highlight && SWATCHES[highlight],
      testID: `highlight-${highlight ?? "none"}`,
      onPress: () => control.dispatch({ type: "highlight", index, highlight }),
    }));
    return (
      <ActionMenu title={title} actions={colours} onDismiss={handleDismiss} />
    );
  }

  const commands = control.isReadOnly
    ? COPY_COMMANDS
    : commandsFor(state, index, isPro);
  return (
    <ActionMenu
      title={title}
      actions={commands.map(actionOfCommand)}
      onDismiss={handleDismiss}
    />
  );
};
