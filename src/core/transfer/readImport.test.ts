import * as fc from 'fast-check';
import { entry } from '../../../test/entries';
import { parse } from '../../../test/runStore';
import { STATUSES } from '../../constants/statuses';
import { toCsv } from '../formats/csvFile';
import { toJson } from '../formats/jsonFile';
import { DEFAULT_SETTINGS } from '../formats/settingsRecord';
import { textOfFile } from './readImport';

const brief = (rows) => rows.map(({ date, status, note }) => [date, status, note ?? '']);
const datesIn = (text, choices?) => parse(text, choices).rows.map(({ date }) => date);

describe('a CSV gives the same rows', () => {
  test.each([
    ['when clean', 'date,status,note\n2026-03-02,WFH,"Tea, then calls"\n2026-03-13,WFO,\n'],
    [
      'with semicolons, a byte-order mark and CRLF',
      '\uFEFFdate;status;note\r\n02.03.2026;WFH;Tea, then calls\r\n13.03.2026;WFO;\r\n',
    ],
    ['with tabs and CR', 'date\tstatus\tnote\r3/2/26\tWFH\tTea, then calls\r3/13/26\tWFO'],
    [
      'in any case, with spaces',
      ' DATE , Status , NOTES \n 2026-03-02 , wfh , "Tea, then calls" \n2026-03-13, Wfo',
    ],
    [
      'in another order, with extra columns',
      'Comment,Hours,Status,Day,Date\n"Tea, then calls",8,WFH,Mon,2026/03/02\n,7,WFO,Fri,2026/3/13',
    ],
    [
      'under titles, among blank rows',
      'sep=,\n[Work] log 2026,,\n,,\n\ndate,status,note\n\n2 Mar 2026,WFH,"Tea, then calls"\n ,,\n"March 13, 2026",WFO,\n\n',
    ],
    ['without a header', 'Mon,2026-03-02,WFH,8,"Tea, then calls"\nFri,2026-03-13,WFO,7.5,'],

    [
      'with a typed note that is not quoted',
      'date,status,note\n2026-03-02,WFH,Tea, then calls\n2026-03-13,WFO',
    ],
    ['typed without a header or quotes', '2026-03-02,WFH,Tea, then calls\n2026-03-13,WFO'],
    [
      'with times, and the header repeated',
      'date,status,note\n2026-03-02 00:00:00,WFH,"Tea, then calls"\nDate,Status,Note\n13-Mar-26,WFO,',
    ],
  ])('%s', (_, text) => {
    const parsed = parse(text);
    expect(brief(parsed.rows)).toEqual([
      ['2026-03-02', 'WFH', 'Tea, then calls'],
      ['2026-03-13', 'WFO', ''],
    ]);
    expect(parsed.skippedCount).toBe(0);
  });
});

describe('dates', () => {
  test('the preview can say how they were read', () => {
    expect(parse('\uFEFFdate;status;note\r\n13.03.2026;WFO;\r\n')).toMatchObject({
      rows: [{ date: '2026-03-13' }],
      dateExample: { text: '13.03.2026', date: '2026-03-13' },
    });
  });

  test('03/04/2026 alone asks, and is skipped until the user answers', () => {
    expect(parse('03/04/2026,WFO')).toMatchObject({
      rows: [],
      skippedCount: 1,
      order: { text: '03/04/2026', value: undefined },
    });
    expect(datesIn('03/04/2026,WFO', { dateOrder: 'monthFirst' })).toEqual(['2026-03-04']);
  });

  test('a file that uses both orders settles nothing', () => {
    expect(datesIn('13/01/2026,WFO\n01/14/2026,WFO\n03/04/2026,WFO\n05/05/2026,WFO')).toEqual([
      '2026-01-13',
      '2026-01-14',
      '2026-05-05',
    ]);
  });

  test('one typo settles nothing, and is skipped once the order is chosen', () => {
    const text = ['12/1', '12/2', '21/3', '12/4'].map((day) => `${day}/2026,WFO`).join('\n');
    expect(parse(text).order.value).toBeUndefined();
    expect(datesIn(text, { dateOrder: 'monthFirst' })).toEqual([
      '2026-12-01',
      '2026-12-02',
      '2026-12-04',
    ]);
  });

  test('a list without years passes New Year', () => {
    expect(datesIn('30 Dec,WFO\n4 Jan,WFO', { year: 2026 })).toEqual(['2026-12-30', '2027-01-04']);
  });

  test('a date that does not exist settles nothing', () => {
    expect(datesIn('31/02/2026,WFO\n03/04/2026,WFO')).toEqual([]);
  });

  test('JSON dates stay strict', () => {
    expect(parse('[{"date":"31/01/2026","status":"WFO"}]').problem).toMatch('YYYY-MM-DD');
  });
});

test('each skipped row has its line and reason, and the last of two rows wins', () => {
  const text = [
    'Exported,2026-04-01',
    'date,status,note',
    '2026-03-02,WFH,"two\nlines"',
    '2026-02-30,WFO',
    'soon,WFO',
    '1969-12-31,WFO',
    '2026-03-03,remote',
    '2026-03-04',
    '2026-03-02,LEAVE',
  ].join('\n');
  const { rows, skipped } = parse(text);
  expect(brief(rows)).toEqual([['2026-03-02', 'LEAVE', '']]);
  expect(skipped.map(({ line, reason }) => `${line}: ${reason}`)).toEqual([
    "1: “Exported” can't be read as a date such as 2026-03-02",
    '3: Line 10 has the same date',
    '5: “2026-02-30” is not a real date',
    "6: “soon” can't be read as a date such as 2026-03-02",
    '7: 1969-12-31 is outside 1970–2099',
    '8: “remote” is not a status',
    '9: It has no status',
  ]);
});

test('unknown words import once the user has matched them', () => {
  const text = 'Date,State\n2026-03-02,Home\n2026-03-03,Office';
  expect(parse(text)).toMatchObject({
    rows: [],
    unknownWords: [{ word: 'Home', rows: 1 }, { word: 'Office' }],
  });
  const words = new Map([
    ['home', 'WFH'],
    ['office', 'WFO'],
  ]);
  expect(parse(text, { words }).rows.map(({ status }) => status)).toEqual(['WFH', 'WFO']);
});

describe('columns', () => {
  test('take the roles that the user gives them', () => {
    const choices = { roles: ['date', 'note', 'status'], words: new Map([['home', 'WFH']]) };
    expect(brief(parse('2026-03-02,Rain,Home', choices).rows)).toEqual([
      ['2026-03-02', 'WFH', 'Rain'],
    ]);
  });

  test.each([
    'date,status,team\n2026-03-02,WFO,Sales',
    'Team,Work date,Status\nSales,2026-03-02,WFO',
    'Datum;Tag;Ort\n2026-03-02;Montag;WFO',
    'Sales,2026-03-02,WFO',
    'date,status,why\n2026-03-02,WFO,',
    'Timestamp,Which date?,Status\n2026-03-09 10:00:00,2026-03-02,WFO',
    'Date,Planned,Actual\n2026-03-02,WFO,WFH',
  ])('that are left out are named, and replace no note, in %j', (text) => {
    const { rows, columns } = parse(text);
    expect(rows).toMatchObject([{ date: '2026-03-02', status: 'WFO', note: undefined }]);
    expect(
      columns.filter(({ role, name }) => role === 'ignore' && name !== 'Column 4'),
    ).toHaveLength(1);
  });
});

test.each([
  ['Work log, March 2026\n2026-03-02,WFO,Client visit', 'Client visit'],
  ['date,status\n2026-03-02,WFO,Client visit', 'Client visit'],
  ['date,status,note\n2026-03-02,WFO,"Big meeting", then lunch', '"Big meeting", then lunch'],
  ['date,status,note,\n2026-03-02,WFO,Client visit,1', 'Client visit'],
  ['date,status,note,,\n2026-03-02,WFO,"Quoted",,', 'Quoted'],
  ['2026-03-02;WFO;Train late, leave', 'Train late, leave'],
  ['Datum;Ort;Notiz\n13.3.26;WFO;Kunde', 'Kunde'],
  ['Day,Status,\n2026-03-02,WFO,', undefined],
])('the note in %j is %j', (text, note) => {
  expect(parse(text)).toMatchObject({ rows: [{ status: 'WFO', note }], skippedCount: 0 });
});

test.each([
  'WFH,12\nWFO,8\n\nDate,Location\n2026-03-02,Home',
  'Date,Location,Leave\n2026-03-02,Home,no',
  'Date,Location,Notes\n2026-03-02,Home,Leave',
])('a status word elsewhere does not outrank the header in %j', (text) => {
  expect(parse(text)).toMatchObject({ unknownWords: [{ word: 'Home' }], skippedCount: 1 });
});

describe('a stray quote swallows no row silently', () => {
  test.each(['', '""', '"ok"'])('when later notes are %j', (note) => {
    const parsed = parse(
      `date,status,note\n2026-03-02,WFH,"oops\n2026-03-03,WFO,${note}\n2026-03-04,WFO,${note}`,
    );
    expect(parsed.rows).toHaveLength(2);
    expect(parsed.skipped).toEqual([{ line: 2, reason: 'A quote is opened and never closed' }]);
  });

  test('when a second one happens to close it', () => {
    expect(
      parse('date,status,note\n2026-03-02,WFH,"oops\n2026-03-03,WFO,screen 27"').suspectQuoteLine,
    ).toBe(2);
  });

  test.each(['15/01/2027, evening', '2027-01-15,WFO'])(
    'but our own export is above suspicion: %s',
    (line) => {
      expect(
        parse(toCsv([entry('2026-03-02', 'WFO', `Moved to\n${line}`)], true)).suspectQuoteLine,
      ).toBeUndefined();
    },
  );

  test('when it is part of a typed note', () => {
    expect(parse('2026-03-02,WFH,"Big" day').rows[0].note).toBe('"Big" day');
  });
});

test.each([
  [' \n', 'It is empty'],
  ['Dear diary', 'No column of dates'],
  ['26-03-02,WFO\n26-03-03,WFO', 'a year of four digits'],
  ['date,status,note\n', 'It has no entries'],
  ['{"entries":[{"da', 'not valid JSON'],
  ['{"app":"another","entries":[]}', 'not a Dayperch export'],
  ['{"schemaVersion":{"toString":1},"entries":[]}', 'not a number'],
  ['My backup: {"app":"work-mode-tracker","entries":[]}', 'other text around it'],
  ['date,status\n46083,WFO', 'format the column as dates'],
  ['{"schemaVersion":3,"entries":[{"date":"2026-03-02","status":"WFO"}]}', 'newer version'],
])('%j cannot be read: %s', (text, cause) => {
  expect(parse(text)).toMatchObject({ rows: [], problem: expect.stringContaining(cause) });
});

test('a long note is shortened and counted', () => {
  const { rows, notesShortened } = parse(`2026-03-02,WFO,${'a'.repeat(499)}😀`);
  expect([rows[0].note.length, notesShortened]).toEqual([499, 1]);
});

test('a backup offers its valid settings, never the reminder switch or onboarding', () => {
  const { settings } = parse(
    toJson([], '', {
      ...DEFAULT_SETTINGS,
      themeMode: 'dark',
      workdays: [],
      reminderEnabled: true,
      lastShared: '2027-01-01',
      autoBackup: { enabled: true, folder: 'x', files: [] },
    }),
  );
  expect(settings.themeMode).toBe('dark');
  expect(
    ['workdays', 'reminderEnabled', 'onboardingDone', 'autoBackup', 'lastShared'].filter(
      (field) => field in settings,
    ),
  ).toEqual([]);
});

describe('a file is refused', () => {
  test('over 5 MB, before it is read', async () => {
    const bytes = jest.fn();
    await expect(textOfFile({ size: 5 * 2 ** 20 + 1, bytes })).rejects.toMatchObject({
      detail: expect.stringContaining('larger than 5 MB'),
    });
    expect(bytes).not.toHaveBeenCalled();
  });

  test.each([
    ['\x89PNG\r\n', 'photo'],
    ['\0\0\0\x18ftypheic', 'photo'],
    ['%PDF-1.7', 'PDF'],
    ['PK\x03\x04', 'workbook'],
    ['BEGIN:VCALENDAR\r\n', 'calendar'],
  ])('with advice that fits %j', async (start, kind) => {
    await expect(
      textOfFile({ bytes: async () => Buffer.from(start, 'latin1') }),
    ).rejects.toMatchObject({ detail: expect.stringContaining(kind) });
  });

  test('when it is not UTF-8', async () => {
    const file = { size: null, bytes: async () => Buffer.from('2026-03-02,WFO,Café', 'latin1') };
    await expect(textOfFile(file)).rejects.toMatchObject({
      message: "This file can't be read",
      detail: expect.stringContaining('CSV UTF-8'),
    });
  });
});

test('an export guards formulas, and can leave notes out', () => {
  const entries = [entry('2026-03-02', 'WFO', '=1+1'), entry('2026-03-03', 'WFH', 'say "hi"')];
  expect(toCsv(entries, true)).toBe(
    '\uFEFFdate,status,note\r\n2026-03-02,WFO,"\'=1+1"\r\n2026-03-03,WFH,"say ""hi"""\r\n',
  );
  expect(toCsv(entries, false)).toBe('\uFEFFdate,status\r\n2026-03-02,WFO\r\n2026-03-03,WFH\r\n');
});

describe('properties', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ',',
      ';',
      '\t',
      '|',
      '"',
      '""',
      '\n',
      '\r\n',
      ' ',
      "'",
      '=1+1',
      '-',
      '@',
      '😀',
      'WFO',
      '2026-03-02',
      '3/4/26',
      'date',
      'status',
      '{"',
      '[{',
      ';2026-01-01;WFO\n',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const text = fc.array(piece, { maxLength: 20 }).map((pieces) => pieces.join(''));
  const date = fc.nat(47_000).map((day) => new Date(day * 86_400_000).toISOString().slice(0, 10));
  const logs = fc
    .uniqueArray(fc.tuple(date, fc.constantFrom(...STATUSES), text), {
      minLength: 1,
      selector: ([day]) => day,
    })
    .map((rows) => rows.map((row) => entry(...row)));
  const options = { seed: 1, numRuns: 1000 };

  test('any log survives both round trips', () => {
    const property = fc.property(logs, (entries) => {
      expect(brief(parse(toCsv(entries, true)).rows)).toEqual(brief(entries));
      expect(parse(toJson(entries, '')).rows).toMatchObject(entries);
    });
    fc.assert(property, options);
  });

  test('arbitrary or mutated text gives rows, skipped rows or a cause, and never throws', () => {
    const property = fc.property(logs, text, fc.nat(300), fc.nat(9), (entries, noise, at, cut) => {
      for (const file of ['', toCsv(entries, true), toJson(entries, '')]) {
        const { rows, skipped, problem } = parse(file.slice(0, at) + noise + file.slice(at + cut));
        expect(problem ? rows.length === 0 : rows.length + skipped.length > 0).toBe(true);
      }
    });
    fc.assert(property, options);
  });
});
