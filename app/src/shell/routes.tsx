import type { StaticScreenProps } from "@react-navigation/native";
import type { FC } from "react";

import { DeleteSheetDialog } from "@/features/Sheets/components/DeleteSheetDialog";
import { SheetsScreen } from "@/features/Sheets/screens/SheetsScreen";
import { TapeScreen } from "@/features/Tape/screens/TapeScreen";

// Sheets and Tape know nothing of sharing: the shell hands them its parts.

export const SheetsRoute: FC = () => (
  <SheetsScreen DeleteDialog={DeleteSheetDialog} />
);

export const TapeRoute: FC<StaticScreenProps<{ sheetId: string }>> = ({
  route,
}) => <TapeScreen sheetId={route.params.sheetId} ShareButton={() => null} />;
