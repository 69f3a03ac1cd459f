export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Multiplies first: 23 / 40 × 100 falls just short of 57.5 in floating point. */
export const percent = (part: number, whole: number) =>
  whole === 0 ? null : Math.round((part * 100) / whole);
