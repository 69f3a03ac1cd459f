import { logOf } from '../../test/entries';
import { latestMissedDay } from './missedDay';

test.each([
  ['the latest gap', [1, 17], '2027-03-16'],
  ['no weekend', [1, 15, 16, 17], '2027-03-12'],
  ['seven days back at most', [1, 11, 12, 15, 16, 17], undefined],
  ['nothing before the first entry', [17], undefined],
  ['nothing in an empty log', [], undefined],
])('on Thursday 18 March it offers %s', (_, WFO, expected) => {
  expect(latestMissedDay(logOf('2027-03', { WFO }), '2027-03-18', [1, 2, 3, 4, 5])).toBe(expected);
});

test('it looks back into the month before', () => {
  expect(latestMissedDay(logOf('2026-11', { WFO: [2] }), '2027-03-01', [1, 2, 3, 4, 5])).toBe(
    '2027-02-26',
  );
});
