import { MARCH, sourceOf } from '../../test/entries';
import { changeRule, removeEarlierValue } from './datedRules';
import { DEFAULT_SETTINGS } from './formats/settingsRecord';
import { changeDate } from './ruleChanges';
import { TARGET_PRESETS } from './target/editing';

const change = (settings, value, from?) => ({
  ...settings,
  ...changeRule(settings, 'workdays', value, from),
});
const PART_TIME = change(DEFAULT_SETTINGS, [1, 2], '2027-07-05');

test('a second change with the same date replaces the first', () => {
  expect(change(PART_TIME, [3], '2027-07-05')).toMatchObject({
    workdays: [3],
    earlier: { workdays: [{ until: '2027-07-04', value: [1, 2, 3, 4, 5] }] },
  });
});

test('changing back, a change for all days, and removing the earlier value leave no history', () => {
  expect([
    change(PART_TIME, [1, 2, 3, 4, 5], '2027-07-05').earlier,
    change(PART_TIME, [3]).earlier,
    removeEarlierValue(PART_TIME, 'workdays', '2027-07-04').earlier,
  ]).toEqual([undefined, undefined, undefined]);
});

const [WEEKLY, MONTHLY] = TARGET_PRESETS.map(({ target }) => target);

test.each([
  ['workdays, from this week', '2027-03-18', undefined, 'workdays', undefined, '2027-03-15'],
  [
    'workdays, never into an ended month',
    '2027-04-01',
    MONTHLY,
    'workdays',
    undefined,
    '2027-04-01',
  ],
  ['anything in the log’s first week', '2027-03-07', WEEKLY, 'workdays', undefined, undefined],
  ['a first region', '2027-03-18', WEEKLY, 'holidayRegion', undefined, undefined],
  ['a first target', '2027-03-18', undefined, 'officeTarget', WEEKLY, undefined],
  ['a monthly target', '2027-03-18', MONTHLY, 'officeTarget', MONTHLY, '2027-03-01'],
  ['monthly to weekly', '2027-03-18', MONTHLY, 'officeTarget', WEEKLY, '2027-03-15'],
])('the date of a change: %s', (_, today, officeTarget, rule, next, from) => {
  expect(changeDate(sourceOf(MARCH, today, { officeTarget }), rule, next)).toBe(from);
});

test('a second change stops at the first, and a new start corrects the target in place', () => {
  const earlier = { officeTarget: [{ until: '2027-03-14', value: WEEKLY }] };
  const dateFor = (settings, next) =>
    changeDate(sourceOf(MARCH, '2027-03-18', settings), 'officeTarget', next);
  expect(dateFor({ officeTarget: MONTHLY, earlier }, { ...MONTHLY, amount: 40 })).toBe(
    '2027-03-15',
  );
  expect(dateFor({ officeTarget: WEEKLY }, { ...WEEKLY, start: '2027-03-08' })).toBeUndefined();
});
