import { isAlarmingResult } from "@paper-tape/common/format/formatNumber";
import { createContext, type FC, use } from "react";
import { Text } from "react-native";

import { LONG_FIGURE, useRowStyles } from "../styles/useRowStyles";

export const ResultContext = createContext("");

type RowResultProps = { isTotal: boolean };

export const RowResult: FC<RowResultProps> = ({ isTotal }) => {
  const styles = useRowStyles();
  const result = use(ResultContext);

  return (
    <Text
      style={[
        styles.result,
        isTotal && styles.totalResult,
        result.length > LONG_FIGURE && styles.longFigure,
        isAlarmingResult(result) && styles.alarming,
      ]}
      testID="row-result"
    >
      {result}
    </Text>
  );
};
