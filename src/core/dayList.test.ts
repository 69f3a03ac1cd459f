import { days, sourceOf } from '../../test/entries';
import { findDays } from './dayList';
import { excerpt } from './searchText';

const SOURCE = sourceOf(
  days(
    '2027-03',
    { WFO: [1, 2], WFH: [3] },
    { 1: 'Café', 2: 'Demo (room 4)', 3: 'CAFE\u0301 calls' },
  ),
  '2027-03-18',
  { holidayRegion: 'GB-ENG' },
);

test.each([
  [{ search: '' }, ['03-03', '03-02', '03-01']],
  [{ search: ' cafe' }, ['03-03', '03-01']],
  [{ search: 'café', filter: 'WFO' }, ['03-01']],
  [{ search: '(' }, ['03-02']],
  [{ search: '.*' }, []],
  [{ search: "new year's" }, ['01-01']],
  [
    { search: '', filter: 'UNMARKED', range: { start: '2027-03-03', end: '2027-03-07' } },
    ['03-05', '03-04'],
  ],
])('%j finds %j', (query, dates) => {
  const range = { start: '2027-01-01', end: '2027-06-30' };
  expect(findDays(SOURCE, { range, ...query }).map((date) => date.slice(5))).toEqual(dates);
});

test('an excerpt marks the match as it was typed, however far into the note', () => {
  expect(excerpt(`${'Straße '.repeat(9)}Cafe\u0301\nlater`, 'cafe')).toEqual({
    before: '…ße Straße Straße Straße ',
    match: 'Cafe\u0301',
    after: ' later',
  });
});
