import type { FC } from "react";
import { Snackbar } from "react-native-paper";

import { dismissNotice, useNotice } from "@/state/notices";

import { useOverlayStyles } from "./styles/useOverlayStyles";

const BASE_MS = 2500;
const MS_PER_CHARACTER = 60;
const MS_TO_ACT = 4000;

export const NoticeBar: FC = () => {
  const styles = useOverlayStyles();
  const notice = useNotice((state) => state.notice);

  if (!notice) return null;
  const { id, text, action } = notice;
  return (
    <Snackbar
      key={id}
      visible
      action={action && { ...action, labelStyle: styles.noticeAction }}
      duration={
        BASE_MS + text.length * MS_PER_CHARACTER + (action ? MS_TO_ACT : 0)
      }
      onDismiss={dismissNotice}
      style={styles.notice}
      wrapperStyle={styles.noticeWrapper}
      pointerEvents={action ? "box-none" : "none"}
      testID="notice"
    >
      {text}
    </Snackbar>
  );
};
