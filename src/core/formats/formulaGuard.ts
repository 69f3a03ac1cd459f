// Leading apostrophes count too, so that a note that looks guarded comes back as it was.
const FORMULA = /^'*(\t|\s*[=+\-@＝＋－＠])/;

/** An apostrophe stops a spreadsheet from running the text as a formula. */
export const guard = (note: string) => (FORMULA.test(note) ? `'${note}` : note);

export const unguard = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
