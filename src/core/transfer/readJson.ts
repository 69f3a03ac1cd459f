import type { ImportChoices, ParsedImport, Work } from '../../types/transfer';
import { isRealDate, isSupportedDate } from '../dates';
import { isStatus, isTimestamp } from '../entries';
import { APP_ID, noteRestOf } from '../formats/jsonFile';
import { isNewerFormat, migrate } from '../formats/migrations';
import { portableSettings } from '../formats/settingsRecord';
import { isObject, parseJson } from '../json';
import { possibleDaysIn } from './dateOrder';
import {
  createRowCollector,
  describeUnsupported,
  quoted,
  ROWS_PER_STEP,
  unreadable,
} from './rowCollector';

const timestamp = (value: unknown) => (isTimestamp(value) ? value : undefined);

export function* readJson(text: string, choices: ImportChoices): Work<ParsedImport> {
  const parsed = parseJson(text);
  const file = Array.isArray(parsed) ? { entries: parsed } : parsed;
  if (!isObject(file))
    return unreadable('json', 'It is not valid JSON. It may have been cut short.');
  const { app = APP_ID, schemaVersion = 1, entries } = file;
  if (typeof schemaVersion !== 'number')
    return unreadable('json', 'Its schemaVersion is not a number.');
  if (isNewerFormat(schemaVersion)) {
    return unreadable('json', 'It was made by a newer version of Dayperch. Update the app first.');
  }
  if (app !== APP_ID || !Array.isArray(entries)) {
    return unreadable('json', 'It is JSON, but not a Dayperch export.');
  }

  const collector = createRowCollector('json', choices);
  for (const [index, entry] of (entries as unknown[]).entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / entries.length;
    const line = index + 1;
    const fields = isObject(entry) ? migrate('entry', entry, schemaVersion) : {};
    const { date, status } = fields;
    const note = fields.note ?? '';
    if (typeof date !== 'string') collector.skip(line, () => 'It has no date');
    else if (!/^\d{4}-\d\d-\d\d$/.test(date))
      collector.skip(
        line,
        () => `${quoted(date)} is not written as YYYY-MM-DD`,
        possibleDaysIn(date),
      );
    else if (!isRealDate(date)) collector.skip(line, () => `${quoted(date)} is not a real date`);
    else if (!isSupportedDate(date)) collector.skip(line, () => describeUnsupported(date));
    else if (typeof note !== 'string') collector.skip(line, () => 'Its note is not text', [date]);
    else {
      collector.add(
        {
          line,
          note,
          noteRest: noteRestOf(fields),
          createdAt: timestamp(fields.createdAt),
          updatedAt: timestamp(fields.updatedAt),
        },
        [date],
        typeof status === 'string' ? status.trim() : '',
        isStatus(status) ? status : undefined,
      );
    }
  }
  return {
    ...collector.finish(),
    settings: portableSettings(file.settings, schemaVersion),
    hadReminder: isObject(file.settings) && file.settings.reminderEnabled === true,
  };
}
