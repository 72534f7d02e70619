import CounterCells from "../../../components/CounterCells";

const CELLS = [{ digit: "P" }, { digit: "R" }, { digit: "O", isDecimal: true }];

/** "PRO" on the app's counter. Decorative. */
export default function ProMark({ cellWidth = 38 }) {
  return (
    <CounterCells
      cells={CELLS}
      cellWidth={cellWidth}
      cellHeight={Math.round(cellWidth * 1.45)}
      gap={Math.round(cellWidth / 9)}
    />
  );
}
