export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Multiplies first: 23 / 40 × 100 falls just short of 57.5 in floating point. */
export const percent = (part: number, whole: number) =>
  whole === 0 ? null : Math.round((part * 100) / whole);

/** The first item with the highest score, if any scores at all. */
export function best<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | undefined {
  const scores = items.map(score);
  const top = Math.max(0, ...scores);
  return top > 0 ? items[scores.indexOf(top)] : undefined;
}

export const sumOf = <Item>(items: readonly Item[], amount: (item: Item) => number) =>
  items.reduce((sum, item) => sum + amount(item), 0);
