import { MAX_IMPORT_BYTES, MEGABYTE } from '../../constants/limits';
import type { ReadableFile } from '../../types/services';
import type { ImportChoices, ParsedImport, Work } from '../../types/transfer';
import { APP_ID } from '../formats/jsonFile';
import { Refusal, refuse, UNREADABLE_FILE } from '../refusal';
import { readCsv } from './readCsv';
import { readJson } from './readJson';
import { unreadable } from './rowCollector';

/** Stricter than a first bracket, which a CSV's title may have too. */
const JSON_START = /^\s*(\{\s*["}]|\[\s*[{\]])/;

export function checkImportSize(bytes: number) {
  if (bytes > MAX_IMPORT_BYTES) {
    throw new Refusal(UNREADABLE_FILE, `It is larger than ${MAX_IMPORT_BYTES / MEGABYTE} MB.`);
  }
}

export async function textOfFile(file: ReadableFile): Promise<string> {
  checkImportSize(file.size ?? 0);
  const bytes = await file.bytes().catch(refuse(UNREADABLE_FILE, 'It could not be opened.'));
  checkImportSize(bytes.length);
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

/** The content decides the format; the file's name is never asked. */
export function* readImport(source: string, choices: ImportChoices): Work<ParsedImport> {
  const text = source.replace(/^\uFEFF/, '');
  if (!text.trim()) return unreadable('csv', 'It is empty.');
  if (JSON_START.test(text)) return yield* readJson(text, choices);
  const parsed = yield* readCsv(text, choices);
  return parsed.problem && text.includes(`"${APP_ID}"`)
    ? unreadable('json', 'It is a JSON export with other text around it. Remove that text.')
    : parsed;
}
