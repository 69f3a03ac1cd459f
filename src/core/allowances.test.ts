import { days, routine, sourceOf } from '../../test/entries';
import { ALLOWANCE_STARTERS, allowancesOn, allowanceYear } from './allowances';

const [LEAVE, HOME] = ALLOWANCE_STARTERS;
const usageOf = (allowance, entries, date, settings = {}) =>
  allowancesOn(sourceOf(entries, '2027-03-30', { allowances: [allowance], ...settings }), date)[0];

test('a week of Leave over a holiday and a day off uses 3 days', () => {
  const week = routine('2027-03-29', '2027-04-04', () => 'LEAVE');
  expect(
    usageOf(LEAVE, week, '2027-12-31', { holidayRegion: 'GB-ENG', workdays: [1, 2, 3, 4] }),
  ).toMatchObject({ balance: '22 left', detail: '1 taken · 2 planned · 25 a year' });
});

test('other statuses use one on any day', () => {
  const weekend = days('2027-03', { WFH: [6], OTHER: [7] });
  expect(
    usageOf({ ...HOME, statuses: ['WFH', 'OTHER'], days: 1 }, weekend, '2027-03-31').balance,
  ).toBe('1 over');
});

test('one that renews on 1 July starts afresh that day', () => {
  const leave = routine('2026-06-29', '2026-07-01', () => 'LEAVE');
  const leftOn = (date) => usageOf({ ...LEAVE, renews: '07-01' }, leave, date).usage.left;
  expect(['2026-06-30', '2026-07-01', '2027-06-30', '2027-07-01'].map(leftOn)).toEqual([
    23, 24, 24, 25,
  ]);
});

test('one that renews on 29 February leaves no day out', () => {
  expect(allowanceYear({ renews: '02-29' }, '2027-03-01')).toEqual({
    start: '2027-03-01',
    end: '2028-02-28',
  });
});
