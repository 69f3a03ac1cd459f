// Lines as people type them, with no one separator: "15 Dec 2026 - WFO - client visit".
import { isDateCell } from './csvDates';
import { countBreaks, type CsvRow } from './csvRows';
import { readStatusWord } from './statusWords';

const LONGEST_DATE = 32;
const PUNCTUATION = /^[\s,;:|–—-]+/;

/** The longest start of the text that is a date, and the rest. */
function takeDate(text: string): [string, string] {
  if (!/\d/.test(text.slice(0, LONGEST_DATE))) return ['', text];
  for (let end = Math.min(text.length, LONGEST_DATE); end > 0; end--) {
    const atBreak = /^[\w.][\s,;:|–—]?$/.test(text.slice(end - 1, end + 1));
    if (atBreak && isDateCell(text.slice(0, end)))
      return [text.slice(0, end), text.slice(end).replace(PUNCTUATION, '')];
  }
  return ['', text];
}

/** A date, an end date, a status and a note. A line without a date stays whole. */
function splitLine(line: string): string[] {
  const [date, afterDate] = takeDate(line.replace(/^[-*•]\s+/, ''));
  if (!date) return [line];
  const [endDate, afterEnd] = takeDate(afterDate.replace(/^(to|until)\s+/i, ''));
  const rest = endDate ? afterEnd : afterDate;
  const [firstWord = ''] = /^\w+(?![\w/-])/.exec(rest) ?? [];
  const [phrase = ''] = rest.split(/[,;:|\t]|\s[–—-]\s/, 1);
  const status = readStatusWord(firstWord) ? firstWord : phrase;
  return [date, endDate, status.trim(), rest.slice(status.length).replace(PUNCTUATION, '')];
}

export function* typedRows(text: string): Generator<CsvRow> {
  let line = 1;
  let end = 0;
  for (const { 0: content, index } of text.matchAll(/\S[^\n]*/g)) {
    line += countBreaks(text.slice(end, index));
    end = index + content.length;
    yield { line, end, cells: splitLine(content.trim()), unclosedQuote: false };
  }
}
