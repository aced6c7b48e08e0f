import { useShallow } from "zustand/react/shallow";

import { lookChoiceFor, useIsPro } from "@/state/pro";
import { type LookChoice, useSettings } from "@/state/settings";

type LookChoiceState = {
  /** What is on screen, which without Pro may not be what is stored. */
  choice: LookChoice;
  isLocked: <Part extends keyof LookChoice>(
    part: Part,
    value: LookChoice[Part],
  ) => boolean;
};

export const useLookChoice = (): LookChoiceState => {
  const isPro = useIsPro();
  const choice = useSettings(
    useShallow(({ skinId, themeId, accent }) =>
      lookChoiceFor({ skinId, themeId, accent }, isPro),
    ),
  );

  return {
    choice,
    isLocked: (part, value) =>
      lookChoiceFor({ ...choice, [part]: value }, isPro)[part] !== value,
  };
};
