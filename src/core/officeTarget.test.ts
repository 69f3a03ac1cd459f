import { logOf, MARCH } from '../../test/entries';
import { toLog } from './log';
import { describeProgress, targetProgress } from './officeTarget';

const WEEKDAYS = [1, 2, 3, 4, 5];
const THREE_DAYS = { unit: 'daysPerWeek', value: 3 };
const WEEK = { start: '2027-03-15', end: '2027-03-21' };

test('March 2027 at three days a week needs 12, with 7 done and 2 planned', () => {
  const progress = targetProgress(
    toLog(MARCH),
    { start: '2027-03-01', end: '2027-03-31' },
    '2027-03-18',
    WEEKDAYS,
    THREE_DAYS,
  );
  expect(progress).toMatchObject({ needed: 12, done: 7, planned: 2 });
  expect(describeProgress(progress)).toBe('5 more office days');
});

test('55% of 220 workdays is 121', () => {
  const fortyFourWeeks = { start: '2027-01-04', end: '2027-11-07' };
  expect(
    targetProgress({}, fortyFourWeeks, '2027-01-01', WEEKDAYS, { unit: 'percent', value: 55 })
      .needed,
  ).toBe(121);
});

test('the share never passes 100%', () => {
  expect(targetProgress({}, WEEK, '2027-03-01', [1, 2], THREE_DAYS).needed).toBe(2);
});

test.each([
  ['Target met', '18', { WFO: [15, 16, 17] }],
  ['Target met', '18', { LEAVE: [15, 16, 17, 18, 19] }],
  ['2 more office days', '18', { WFO: [15], WFH: [16, 17, 19] }],
  ['1 more office day', '18', { WFO: [15, 16, 19] }],
  ['Too few days left', '18', { WFO: [15], WFH: [16, 17, 18] }],
  ['1 unmarked day could close the gap', '18', { WFO: [15], WFH: [17, 18] }],
  ['2 office days short', '22', { WFO: [15], WFH: [16, 17, 18] }],
  ['2 unmarked days could close the gap', '22', { WFO: [15], WFH: [16, 17] }],
])('says "%s" on the %s', (words, day, marks) => {
  expect(
    describeProgress(
      targetProgress(logOf('2027-03', marks), WEEK, `2027-03-${day}`, WEEKDAYS, THREE_DAYS),
    ),
  ).toBe(words);
});
