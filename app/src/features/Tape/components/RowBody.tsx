import { type ScreenRow, screenRows } from "@paper-tape/common/share/screen";
import { rowText } from "@paper-tape/common/share/text";
import { type FC, useCallback, useDeferredValue, useMemo } from "react";

import { t } from "@/translations/t";

import { useRowIndex } from "../hooks/useRowIndex";
import { useTapeValue } from "../hooks/useTape";
import { RowButton, type RowControls } from "./RowButton";
import { sourceHintOf } from "./RowFace";
import { ResultContext } from "./RowResult";

const GIVES = t("tape.gives");

const spokenLabelOf = (row: ScreenRow, index: number): string =>
  [
    t("tape.line", { number: String(index + 1) }),
    rowText({ ...row, highlight: undefined }).replace("→", GIVES),
    sourceHintOf(row),
    row.highlight &&
      t("tape.highlighted", { colour: t(`tape.highlights.${row.highlight}`) }),
  ]
    .filter(Boolean)
    .join(", ");

/**
 * The one part of a row that follows the tape. An edit changes only the results
 * of the rows below it, so a result reaches its text without redrawing the row.
 */
export const RowBody: FC<RowControls> = (controls) => {
  const index = useRowIndex();
  const row = useTapeValue(
    useCallback(
      (state, format) => screenRows(state, format, index, index + 1)[0],
      [index],
    ),
  );

  // A screen reader's label can follow the paint.
  const spokenRow = useDeferredValue(row);
  const spokenIndex = useDeferredValue(index);
  const spokenLabel = useMemo(
    () => (spokenRow ? spokenLabelOf(spokenRow, spokenIndex) : ""),
    [spokenRow, spokenIndex],
  );

  // The list hides or reuses a deleted last row a moment after the tape drops
  // it. Until then it stays as it was: reusing a row is cheaper than making one.
  const drawnRow = row ?? spokenRow;
  if (!drawnRow) return null;
  const { result, isAlarming, ...parts } = drawnRow;
  return (
    <ResultContext value={result}>
      <RowButton {...parts} {...controls} spokenLabel={spokenLabel} />
    </ResultContext>
  );
};
