import type { Extent } from '../layout/textSpan';

/** Reorders rows to run down each panel. A name to the right of a panel's numbers is in a later one. */
export function orderByPanel<Row extends { name: Extent }>(
  rows: Row[],
  getNumber: (row: Row) => Extent | undefined,
): Row[] {
  const panelEnd = Math.min(...rows.map((row) => getNumber(row)?.right ?? Infinity));
  const panel = rows.filter(({ name }) => name.left < panelEnd);
  if (panel.length === 0) return rows;
  return [
    ...panel,
    ...orderByPanel(
      rows.filter((row) => !panel.includes(row)),
      getNumber,
    ),
  ];
}
