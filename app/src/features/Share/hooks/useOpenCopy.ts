import { StackActions, useNavigation } from "@react-navigation/native";

import type { SheetStore } from "@/state/sheets/sheet";

/** Shows a new copy in place of the screen that it was made from. */
export const useOpenCopy = (): ((copy: SheetStore) => void) => {
  const navigation = useNavigation();

  return (copy) =>
    navigation.dispatch(
      StackActions.replace("Tape", { sheetId: copy.getState().id }),
    );
};
