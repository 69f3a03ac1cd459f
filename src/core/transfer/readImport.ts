import { MAX_IMPORT_BYTES, MEGABYTE } from '../../constants/limits';
import type { ReadableFile } from '../../types/services';
import type { ImportChoices, ImportSource, ParsedImport, Work } from '../../types/transfer';
import type { DaySource } from '../day';
import { APP_ID } from '../formats/jsonFile';
import { Refusal, refuse, UNREADABLE_FILE } from '../refusal';
import { readCsv } from './readCsv';
import { readJson } from './readJson';
import { rowName, unreadable } from './rowCollector';

/** Stricter than a first bracket, which a CSV's title may have too. */
const JSON_START = /^\s*(\{\s*["}]|\[\s*[{\]])/;

/** Other kinds of file, by how they begin. */
const OTHER_KINDS: [RegExp, string][] = [
  [/^%PDF/, 'It is a PDF. Import the CSV or JSON file that it was made from.'],
  [
    /^(PK\x03\x04|\xD0\xCF\x11\xE0)/,
    'It is a workbook or an archive. In your spreadsheet, save the sheet as CSV UTF-8.',
  ],
  [
    /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF|[^]{4}ftyp)/,
    'It is a photo or a video. Type its days under Paste text, or choose a CSV or JSON file.',
  ],
  [/^\W*BEGIN:VCALENDAR/i, 'It is a calendar file. Export the calendar as CSV, and import that.'],
];

const adviceFor = (start: string) => OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1];

export function checkImportSize(bytes: number) {
  if (bytes > MAX_IMPORT_BYTES) {
    throw new Refusal(
      UNREADABLE_FILE,
      `It is larger than ${MAX_IMPORT_BYTES / MEGABYTE} MB. Choose a smaller CSV or JSON file.`,
    );
  }
}

export async function textOfFile(file: ReadableFile): Promise<string> {
  checkImportSize(file.size ?? 0);
  const bytes = await file.bytes().catch(refuse(UNREADABLE_FILE, 'It could not be opened.'));
  checkImportSize(bytes.length);
  const advice = adviceFor(String.fromCharCode(...bytes.subarray(0, 20)));
  if (advice) throw new Refusal(UNREADABLE_FILE, advice);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Refusal(
      UNREADABLE_FILE,
      'It is not UTF-8 text. In your spreadsheet, save it as CSV UTF-8.',
      cause,
    );
  }
}

/** An answer from the user could still turn skipped rows into days. */
const hasQuestion = ({ unknownWords, rowsWithoutStatus, yearless, order }: ParsedImport) =>
  unknownWords.length + rowsWithoutStatus > 0 ||
  yearless !== undefined ||
  (order !== undefined && !order.value);

function whyNoDays({ format, skipped: [first] }: ParsedImport, text: string) {
  if (format === 'csv' && text.includes(`"${APP_ID}"`))
    return 'It is a JSON export with other text around it. Remove that text.';
  return first && `Every row was skipped. ${rowName(format, first.line)}: ${first.reason}.`;
}

/** The content decides the format; the file's name is never asked. Ranges follow the workdays of `days`. */
export function* readImport(
  file: ImportSource,
  choices: ImportChoices,
  days: DaySource,
): Work<ParsedImport> {
  const text = file.text.replace(/^\uFEFF/, '');
  const advice = text.trim() ? adviceFor(text.slice(0, 40)) : 'It is empty.';
  if (advice) return unreadable('csv', advice);
  const parsed = yield* JSON_START.test(text)
    ? readJson(text, choices)
    : readCsv(text, choices, days);
  if (parsed.rows.length > 0 || hasQuestion(parsed)) return parsed;
  const ifEmpty = file.isBackup ? undefined : 'It has no entries.';
  return { ...parsed, problem: whyNoDays(parsed, text) ?? parsed.problem ?? ifEmpty };
}
