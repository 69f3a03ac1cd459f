import { DEFAULT_SETTINGS, validSettings } from './formats/settingsRecord';
import { assignColor, toggleWorkday } from './settings';

const { statusColors } = DEFAULT_SETTINGS;

test.each([
  ['themeMode', 'sepia'],
  ['accent', '#123456'],
  ['statusColors', { ...statusColors, WFH: statusColors.WFO.toLowerCase() }],
  ['statusColors', { ...statusColors, WFH: 'teal' }],
  ['firstDayOfWeek', 2],
  ['workdays', []],
  ['workdays', [1, 1]],
  ['workdays', [7]],
  ['reminderTime', '24:00'],
  ['reminderEnabled', 'yes'],
  ['officeTarget', { unit: 'percent', amount: 101, window: 'week' }],
  ['officeTarget', { unit: 'days', amount: 3, window: 'rolling', weeks: 8, best: 9 }],
  ['earlier', { workdays: [{ until: '2027-07-04', value: null }] }],
  ['usualWeek', { 7: 'WFO' }],
  ['ownHolidays', [{ date: '2027-02-30', name: 'Never', everyYear: false }]],
])('a bad %s (%j) is dropped and costs no other field', (field, value) => {
  expect(validSettings({ ...DEFAULT_SETTINGS, [field]: value })).toEqual({
    ...DEFAULT_SETTINGS,
    [field]: undefined,
  });
});

test('taking a colour that is in use swaps the two', () => {
  expect(assignColor(statusColors, 'WFH', statusColors.LEAVE)).toEqual({
    ...statusColors,
    WFH: statusColors.LEAVE,
    LEAVE: statusColors.WFH,
  });
  expect(assignColor(statusColors, 'WFH', statusColors.WFH)).toEqual(statusColors);
});

test('the last workday stays', () => {
  expect([toggleWorkday([3], 3), toggleWorkday([3], 0), toggleWorkday([0, 3], 3)]).toEqual([
    [3],
    [0, 3],
    [0],
  ]);
});
