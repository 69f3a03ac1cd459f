import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import type { DateKey, DateRange } from '../../types/model';
import { dayNumberOf, placeInWeek, weekOrder } from '../dates';
import { daysIn, type Day, type DaySource } from '../day';
import { capitalize, formatMonth, weekdayName } from '../wording';
import { markup, type Markup } from './markup';

/** A letter in each day, so that the calendars read in black and white too. */
const LETTERS = { WFH: 'H', WFO: 'O', LEAVE: 'L', OTHER: 'X' };
const HOLIDAY_SIGN = '*';
const MONTHS_IN_A_ROW = 4;

function cell({ date, entry, holiday }: Day, today: DateKey) {
  const sign = entry ? LETTERS[entry.status] : holiday && HOLIDAY_SIGN;
  return markup`<div class="day ${entry?.status} ${entry && date > today && 'planned'}">${dayNumberOf(date)}<b>${sign}</b></div>`;
}

function calendar(source: DaySource, part: DateRange) {
  const { firstDayOfWeek } = source.settings;
  const names = weekOrder(firstDayOfWeek).map(
    (weekday) => markup`<div>${weekdayName(weekday).charAt(0)}</div>`,
  );
  const blanks = Array<Markup>(placeInWeek(part.start, firstDayOfWeek)).fill(markup`<div></div>`);
  const cells = daysIn(source, part).map((day) => cell(day, source.today));
  return markup`<div class="month"><h3>${formatMonth(part.start)}</h3><div class="grid">${names}${blanks}${cells}</div></div>`;
}

const key = (look: string, sign: string, words: string) =>
  markup`<span class="key"><span class="day ${look}">${sign}</span> ${words}</span>`;

export function calendars(source: DaySource, months: readonly DateRange[]): Markup {
  const rows: Markup[] = [];
  for (let index = 0; index < months.length; index += MONTHS_IN_A_ROW) {
    const row = months.slice(index, index + MONTHS_IN_A_ROW).map((part) => calendar(source, part));
    rows.push(markup`<div class="months">${row}</div>`);
  }
  const legend = [
    ...STATUSES.map((status) =>
      key(status, LETTERS[status], capitalize(STATUS_INFO[status].words)),
    ),
    key('planned', LETTERS.WFO, 'Planned'),
    key('', HOLIDAY_SIGN, 'Holiday'),
  ];
  return markup`<div class="together"><h2>Calendar</h2>${legend}${rows[0]}</div>${rows.slice(1)}`;
}
