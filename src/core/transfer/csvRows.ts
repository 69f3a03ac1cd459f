export interface CsvRow {
  /** The line that the row starts on, from 1. */
  line: number;
  /** Where the row ends in the text. */
  end: number;
  /** None for a blank row. */
  cells: string[];
  /** A quote opened and never closed. The row stops at its own line, so it swallows no other. */
  unclosedQuote: boolean;
}

interface CsvDialect {
  separator: string;
  /** An unquoted cell in this column runs to the end of its line, separators and all. */
  openColumn?: number;
}

const MOST_COLUMNS = 100;

/** The quote that closes the one at `open`, passing over doubled ones; -1 if there is none. */
function closingQuote(text: string, open: number): number {
  let quote = text.indexOf('"', open + 1);
  while (quote >= 0 && text[quote + 1] === '"') quote = text.indexOf('"', quote + 2);
  return quote;
}

export function countBreaks(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count += 1;
  return count;
}

/** Quoted cells come back exactly, others trimmed. Lines end in \n. */
export function* csvRows(text: string, { separator, openColumn }: CsvDialect): Generator<CsvRow> {
  const find = (pattern: RegExp, from: number) => {
    pattern.lastIndex = from;
    return pattern.test(text) ? pattern.lastIndex - 1 : text.length;
  };
  const cellEnd = new RegExp(`[${separator}\n]`, 'g');
  const content = new RegExp(`[^${separator}\\s]`, 'g');
  const notPadding = new RegExp(`[^${separator} ]`, 'g');
  const lineEnd = /\n/g;
  const notSpace = /[^ ]/g;
  let at = 0;
  let line = 1;

  function skipBlankLines() {
    const start = text.lastIndexOf('\n', find(content, at)) + 1;
    if (start <= at) return;
    line += countBreaks(text.slice(at, start));
    at = start;
  }

  function readCell(row: CsvRow): string {
    const start = find(notSpace, at);
    let plainFrom = start;
    if (text[start] === '"' && row.cells.length < MOST_COLUMNS) {
      const close = closingQuote(text, start);
      const inside = text.slice(start + 1, Math.max(close, start));
      const after = find(
        row.cells.length === openColumn && inside ? notPadding : notSpace,
        close + 1,
      );
      if (
        close >= 0 &&
        (after === text.length || text[after] === separator || text[after] === '\n')
      ) {
        at = after;
        line += countBreaks(inside);
        return inside.replaceAll('""', '"');
      }
      // Typed text such as `"Big" meeting` is plain text that happens to start with a quote.
      if (close < 0 || inside.includes('\n')) row.unclosedQuote = true;
      else plainFrom = close;
    }
    const takesRest =
      (row.cells.length === openColumn && text[start] !== separator) ||
      row.cells.length >= MOST_COLUMNS;
    at = find(takesRest ? lineEnd : cellEnd, plainFrom);
    let end = at;
    while (end > start && (text[end - 1] === separator || text[end - 1] === ' ')) end -= 1;
    return text.slice(start, end).trim();
  }

  while (at < text.length) {
    skipBlankLines();
    const row: CsvRow = { line, end: at, cells: [], unclosedQuote: false };
    do {
      const cell = readCell(row);
      if (row.cells.length < MOST_COLUMNS) row.cells.push(cell);
    } while (text[at++] === separator);
    line += 1;
    row.end = at;
    yield row.cells.some((cell) => cell.trim()) ? row : { ...row, cells: [] };
  }
}
