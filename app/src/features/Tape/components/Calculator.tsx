import { type FC, type ReactNode, useCallback, useMemo, useState } from "react";
import { View } from "react-native";

import { TapeContext, type TapeControl } from "../hooks/useTape";
import { useCalculatorStyles } from "../styles/useCalculatorStyles";
import { KeyPanel } from "./KeyPanel";
import { type OpenRowMenu, RowMenu } from "./RowMenu";
import { TapeHint } from "./TapeHint";
import { TapeList } from "./TapeList";

type CalculatorProps = TapeControl & {
  /** Drawn above the tape; in landscape the keys stand beside both. */
  header: ReactNode;
};

/** The tape and its keys. It owns no sheet, so any store can drive it. */
export const Calculator: FC<CalculatorProps> = ({
  store,
  dispatch,
  format,
  isReadOnly,
  header,
}) => {
  const styles = useCalculatorStyles();
  const [menu, setMenu] = useState<OpenRowMenu | null>(null);
  const control = useMemo(
    () => ({ store, dispatch, format, isReadOnly }),
    [store, dispatch, format, isReadOnly],
  );

  const handleMenu = useCallback(
    (index: number) => setMenu({ index, page: "commands" }),
    [],
  );

  return (
    <TapeContext value={control}>
      <View style={isReadOnly ? styles.readOnly : styles.calculator}>
        <View style={styles.tapeSide}>
          {header}
          <View style={styles.paper}>
            <TapeList onMenu={handleMenu} />
            {!isReadOnly && <TapeHint />}
          </View>
        </View>
        {!isReadOnly && <KeyPanel />}
      </View>
      {menu && <RowMenu {...menu} onChange={setMenu} />}
    </TapeContext>
  );
};
