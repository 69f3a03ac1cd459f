import * as fc from 'fast-check';
import { parse } from '../../../test/runStore';
import { keyOfWord, suggestStatus } from './statusWords';

const daysOf = ({ rows }) =>
  rows.map(({ date, status, note }) => [date.slice(5), status, note].filter(Boolean).join(' '));
const SUGGESTED = {
  words: new Map(['Remote', 'Office', 'PTO'].map((word) => [keyOfWord(word), suggestStatus(word)])),
};

test.each([
  [
    'a range fills its workdays',
    'From,To,Type\n2027-05-06,2027-05-10,Leave\n2027-05-15,,WFO',
    ['05-06 LEAVE', '05-07 LEAVE', '05-10 LEAVE', '05-15 WFO'],
  ],
  [
    'a request date is not the start',
    'Request Date,Type,Start Date,End Date\n2027-03-01,Leave,2027-05-06,2027-05-07',
    ['05-06 LEAVE', '05-07 LEAVE'],
  ],
  [
    'a pay period is no range',
    'Date,Planned status,Status,Pay Period End\n2027-05-03,WFO,WFH,2027-05-31',
    ['05-03 WFH'],
  ],
  [
    'a spreadsheet’s midnights',
    'From,To,Type\n2027-05-03 00:00,2027-05-03 00:00,WFH\n2027-05-06 00:00,2027-05-07 00:00,Leave',
    ['05-03 WFH', '05-06 LEAVE', '05-07 LEAVE'],
  ],
  ['a typed range is no year', 'Aug 3-14 Leave\n2027-05-03 WFH', ['05-03 WFH']],
  ['a range of one day is that day', '2027-05-08,2027-05-08,Other', ['05-08 OTHER']],
  [
    'an end at midnight is not a day',
    'Title,Start Date,Start Time,End Date,End Time,Description\nLeave,5/13/2027,00:00,5/14/2027,00:00,Lakes\nWFO,5/17/2027,09:00,5/18/2027,17:00,',
    ['05-13 LEAVE Lakes', '05-17 WFO', '05-18 WFO'],
  ],
  [
    'a helper column is no note',
    'date;status;note\n2027-05-03;WFO;;1\n2027-05-04;WFH;Plumber;0',
    ['05-03 WFO', '05-04 WFH Plumber'],
  ],
  [
    'notes arrive without a header',
    '2027-05-03,Remote\n2027-05-04,Office,Audit\n2027-05-05,PTO',
    ['05-03 WFH', '05-04 WFO Audit', '05-05 LEAVE'],
  ],
  [
    'typed lines',
    'My May\n2027-05-03 wfh\n4 May 2027 – Office – audit, day 2\n5/13/2027: Work from home\nMay 14, 2027, Leave\n17 May 2027 to 18 May 2027 WFO fair',
    [
      '05-03 WFH',
      '05-04 WFO audit, day 2',
      '05-13 WFH',
      '05-14 LEAVE',
      '05-17 WFO fair',
      '05-18 WFO fair',
    ],
  ],
  ['dates that hold the comma', 'May 3, 2027, WFH\nMay 4, 2027, WFO', ['05-03 WFH', '05-04 WFO']],
  [
    'ticks under our words and others',
    'Day,Remote,WFO,Leave\n2027-05-03,✓,,\n2027-05-04,0,1,0\n2027-05-05,x,x,',
    ['05-03 WFH', '05-04 WFO'],
  ],
  [
    'a weekday in another language',
    'Tag;Ort\nMo, 03.05.2027;WFH\nFreitag, 14.05.2027;WFO',
    ['05-03 WFH', '05-14 WFO'],
  ],
  [
    'a second column called Status',
    'Date,Location,Status\n2027-05-03,Remote,Approved',
    ['05-03 WFH'],
  ],
  ['a Markdown table', '| Date | Status |\n|---|---|\n| 2027-05-03 | WFH |', ['05-03 WFH']],
])('%s', (_, text, expected) => {
  expect(daysOf(parse(text, SUGGESTED))).toEqual(expected);
});

test.each([
  ['2027-05-03\n2027-05-04', { status: 'WFO' }],
  ['Date,Status\n3-May,WFO\n4-May,WFO', { year: 2027 }],
])('%j only needs an answer', (text, answer) => {
  expect([parse(text).problem, parse(text).skippedCount]).toEqual([undefined, 2]);
  expect(daysOf(parse(text, answer))).toEqual(['05-03 WFO', '05-04 WFO']);
});

test.each(['29 Apr,Office', '29 Arp 2027,Office', 'Arp 29 2027,Office'])(
  'the first row %s is skipped, and is no title',
  (first) => {
    expect(parse(`${first}\n3 May 2027,Office`, SUGGESTED)).toMatchObject({
      rows: [{ line: 2 }],
      skipped: [{ line: 1 }],
      headings: [],
    });
  },
);

test('a range without a workday, backwards or too long is skipped and listed', () => {
  const text =
    '2027-05-01,2027-05-03,Leave\n2027-05-10,2027-05-05,Leave\n2027-01-01,2028-01-02,WFH';
  expect(parse(text, {}, { holidayRegion: 'GB-ENG' }).skipped.map(({ reason }) => reason)).toEqual([
    'Its range has no workday',
    'It ends before it starts',
    'It spans more than 366 days',
  ]);
});

test('ranges count toward the limit before they are filled', () => {
  expect(parse('2027-01-01,2027-12-31,WFH\n'.repeat(5000))).toMatchObject({
    rows: [],
    problem: 'Its ranges hold more days than can be stored.',
  });
});

test('every line is a day, a heading or skipped, and every column with text is shown', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      'WFO',
      'Home',
      'x',
      '7.5',
      'Date',
      'Until',
      'Status',
      'Note',
      'Tea break',
      '3 May',
      '4/5/2027',
      '31 Fbe 2027',
    ),
    fc.integer({ min: 10, max: 33 }).map((day) => `2027-05-${day}`),
  );
  const property = fc.property(
    fc.array(fc.array(cell, { maxLength: 5 }), { maxLength: 12 }),
    fc.constantFrom(',', ';', '\t', ' - '),
    (table, separator) => {
      const lines = table.map((cells) => (cells.some(Boolean) ? cells.join(separator) : ''));
      const { rows, headings, skipped, columns } = parse(lines.join('\n'));
      fc.pre(columns?.some(({ role }) => role === 'date') === true);
      const accounted = [
        ...new Set(rows.map(({ line }) => line)),
        ...[...headings, ...skipped].map(({ line }) => line),
      ];
      expect(accounted.sort((a, b) => a - b)).toEqual(
        lines.flatMap((text, index) => (text ? index + 1 : [])),
      );

      for (const { line, note = '' } of rows) {
        const leftOut = columns.some(({ role, example }) => role === 'ignore' && example);
        if (lines[line - 1].includes('Tea break'))
          expect(note.includes('Tea break') || leftOut).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1500 });
});
