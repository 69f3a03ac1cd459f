import { days, sourceOf } from '../../test/entries';
import { latestMissedDay, missedUsualDays } from './missedDay';

test.each([
  ['the latest gap', [1, 17], '2027-03-16'],
  ['no weekend', [1, 15, 16, 17], '2027-03-12'],
  ['seven days back at most', [1, 11, 12, 15, 16, 17], undefined],
  ['nothing before the first entry', [17], undefined],
  ['nothing in an empty log', [], undefined],
])('on Thursday 18 March it offers %s', (_, WFO, expected) => {
  expect(latestMissedDay(sourceOf(days('2027-03', { WFO }), '2027-03-18'))).toBe(expected);
});

test('it looks back into the month before', () => {
  expect(latestMissedDay(sourceOf(days('2026-11', { WFO: [2] }), '2027-03-01'))).toBe('2027-02-26');
});

test('usual days reach 31 days back, and leave today alone', () => {
  const source = sourceOf(days('2026-11', { WFO: [2] }), '2027-03-18', { usualWeek: { 4: 'WFO' } });
  expect(missedUsualDays(source).map(({ date }) => date.slice(5))).toEqual([
    '02-18',
    '02-25',
    '03-04',
    '03-11',
  ]);
});
