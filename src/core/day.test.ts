import { MARCH, routine, sourceOf } from '../../test/entries';
import { dayOn } from './day';
import { switchHoliday } from './holidays/holidays';
import { findRegions } from './holidays/regionSearch';
import { latestMissedDay } from './missedDay';
import { monthsFrom } from './periods';
import { planReminders } from './reminderPlan';
import { streak, summarize } from './summary';

const ENGLAND = { holidayRegion: 'GB-ENG' };
const holidayOn = (date, settings) => dayOn(sourceOf([], date, settings), date).holiday;

test.each([
  ['GB-ENG', '2027-08-30', 'Summer bank holiday'],
  ['GB-SCT', '2027-08-30', undefined],
  ['US', '2027-12-31', 'New Year’s Day (substitute day)'],
  ['AE', '2027-03-11', 'End of Ramadan (Eid al-Fitr)'],
  ['DE-BY', '2035-01-06', 'Epiphany'],
  ['DE-BY', '2036-01-06', undefined],
  ['XX', '2027-01-01', undefined],
])('in %s, %s is %s', (holidayRegion, date, name) => {
  expect(holidayOn(date, { holidayRegion })).toBe(name);
});

test('a holiday is never missed, unmarked or reminded of, and keeps the streak', () => {
  const entries = routine('2027-03-22', '2027-03-25', () => 'WFO');
  const source = sourceOf(entries, '2027-03-29', { ...ENGLAND, reminderEnabled: true });
  expect(latestMissedDay({ ...source, today: '2027-03-30' })).toBeUndefined();
  expect(summarize(source, { start: '2027-03-22', end: '2027-03-31' })).toMatchObject({
    unmarked: 0,
    total: 4,
  });
  expect(streak(source)).toEqual({ length: 4 });
  expect(planReminders(source, new Date(2027, 2, 26))[0].day).toBe('2027-03-30');
});

test.each([
  ['date', [undefined, 'Christmas Day (substitute day)', 'Christmas Day']],
  ['everyYear', [undefined, undefined, undefined]],
])('a holiday can be switched off for its %s', (off, names) => {
  const holidaysOff = switchHoliday({}, { date: '2027-12-25', name: 'Christmas Day' }, off);
  expect(
    ['2027-12-25', '2027-12-27', '2028-12-25'].map((date) =>
      holidayOn(date, { ...ENGLAND, holidaysOff }),
    ),
  ).toEqual(names);
});

test('the user’s own holiday can come every year', () => {
  const ownHolidays = [
    { date: '2027-05-04', name: 'Founding day', everyYear: true },
    { date: '2027-05-05', name: 'Moving day', everyYear: false },
  ];
  expect(['2028-05-04', '2028-05-05'].map((date) => holidayOn(date, { ownHolidays }))).toEqual([
    'Founding day',
    undefined,
  ]);
});

test('each date has the work week and the region that it had', () => {
  const earlier = {
    workdays: [{ until: '2027-07-04', value: [1, 2, 3, 4] }],
    holidayRegion: [{ until: '2027-07-04', value: 'GB-ENG' }],
  };
  const source = sourceOf([], '2027-09-01', { earlier, holidayRegion: 'US' });
  expect(
    ['2027-07-02', '2027-07-09', '2027-05-03', '2027-08-30', '2027-07-05'].map(
      (date) => dayOn(source, date).isWorkday,
    ),
  ).toEqual([false, true, false, true, false]);
});

test('an unread month gives no figures', () => {
  const source = { ...sourceOf(MARCH, '2027-03-18'), unreadMonths: new Set(['2027-02']) };
  expect([summarize(source, monthsFrom('2027-02')), streak(source)]).toEqual([
    undefined,
    { unknown: '2027-02' },
  ]);
});

test('the picker puts the phone’s country first, and finds states without their accents', () => {
  expect(findRegions('', 'US')[0].code).toBe('US');
  expect(findRegions('wurttemberg', 'US')).toMatchObject([{ code: 'DE-BW' }]);
});
