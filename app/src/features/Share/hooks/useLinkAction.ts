import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { SheetStore } from "@/state/sheets/sheet";

/** Runs after the sheet's earlier actions, even those of a dialog now closed. */
export const useLinkAction = <Result, Input = void>(
  sheet: SheetStore,
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> =>
  useMutation({
    mutationFn: action,
    scope: { id: sheet.getInitialState().id },
  });
