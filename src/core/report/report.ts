// The report's HTML. Every figure comes from the function that Summary uses for it.
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import type { DateRange } from '../../types/model';
import type { Paper } from '../../types/services';
import type { Work } from '../../types/transfer';
import { allowancesOn, allowanceYear } from '../allowances';
import { cutRange, startsMonth } from '../breakdown';
import { daysIn, type DaySource } from '../day';
import { describeTableYears, lacksHolidays } from '../holidays/holidays';
import { summarize, unknownMonthIn, type Summary } from '../summary';
import { targetCardFor } from '../target/card';
import { standingIn } from '../target/standing';
import {
  capitalize,
  counted,
  dotted,
  formatDate,
  formatMonth,
  formatPercent,
  formatRange,
  formatWeekdayAndDay,
} from '../wording';
import { calendars } from './calendars';
import { markup, type Content } from './markup';
import { pageStyle, type ReportColors } from './page';

export interface ReportOptions {
  range: DateRange;
  everyDay: boolean;
  notes: boolean;
  colors: ReportColors;
}

const row = (cells: readonly Content[]) =>
  markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;

const figure = (label: string, value: string | number, ...captions: Content[]) =>
  markup`<div class="figure"><small>${label}</small><big>${value}</big>${captions.map((caption) => markup`<small>${caption}</small>`)}</div>`;

function totals({ counts, countsSoFar, planned, officeShare, officeShareSoFar }: Summary) {
  const statuses = STATUSES.map((status) => {
    const ahead = counts[status] - countsSoFar[status];
    const split = ahead > 0 ? [`${countsSoFar[status]} so far`, `${ahead} planned`] : [];
    return figure(capitalize(STATUS_INFO[status].words), counts[status], ...split);
  });
  const share = figure(
    'Office share',
    formatPercent(officeShare),
    `${counts.WFO} of ${counted(counts.WFO + counts.WFH, 'day')}`,
    planned > 0 && `${formatPercent(officeShareSoFar)} so far`,
  );
  return markup`<div class="figures">${share}${statuses}</div>`;
}

function target(source: DaySource, range: DateRange) {
  const card = targetCardFor(source, range);
  return (
    card &&
    markup`<h2>Office target</h2><p><b>${card.headline}</b> · ${card.caption}</p><small>${dotted(card.detail, card.tally, ...(card.notes ?? []))}</small>`
  );
}

function allowances(source: DaySource, range: DateRange) {
  const rows = allowancesOn(source, range.end).map(({ allowance, year, balance, detail }) =>
    row([markup`<b>${allowance.name}</b>: ${balance}`, dotted(detail, year)]),
  );
  return rows.length > 0 && markup`<h2>Allowances</h2><table class="wide-end">${rows}</table>`;
}

function monthTable(source: DaySource, months: readonly DateRange[]) {
  const headings = [
    'Month',
    ...STATUSES.map((status) => STATUS_INFO[status].label),
    'Unmarked',
    'Office share',
  ];
  const rows = months.map((part) => {
    const { counts, countsSoFar, unmarked, officeShare } = summarize(source, part) as Summary;
    const cells = STATUSES.map((status) => {
      const ahead = counts[status] - countsSoFar[status];
      return `${countsSoFar[status]}${ahead > 0 ? ` (+${ahead})` : ''}`;
    });
    return row([formatMonth(part.start), ...cells, unmarked, formatPercent(officeShare)]);
  });
  return markup`<h2>By month</h2><table class="numbers"><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr>${rows}</table>`;
}

function dayTable(source: DaySource, part: DateRange, { everyDay, notes }: ReportOptions) {
  const { today } = source;
  const rows = daysIn(source, part)
    .filter(({ date, entry, holiday, isOpen }) =>
      everyDay ? entry || holiday || (isOpen && date <= today) : notes && entry?.note,
    )
    .map(({ date, entry, holiday }) => {
      const status =
        entry && capitalize(STATUS_INFO[entry.status].words) + (date > today ? ' (planned)' : '');
      return row([
        formatWeekdayAndDay(date),
        status ?? (holiday ? 'Holiday' : 'Not marked'),
        dotted(holiday, notes && entry?.note),
      ]);
    });
  return rows.length > 0
    ? [markup`<h3>${formatMonth(part.start)}</h3><table class="wide-end">${rows}</table>`]
    : [];
}

/** The target and the allowances reach beyond the period. */
export function monthMissingFromReport(source: DaySource, range: DateRange) {
  const standing = standingIn(source, range);
  if (standing?.kind === 'unknown') return standing.month;
  const years = (source.settings.allowances ?? []).map((allowance) =>
    allowanceYear(allowance, range.end),
  );
  return [range, ...years].map((days) => unknownMonthIn(source, days)).find(Boolean);
}

/** No month may be missing. */
export function* writeReport(
  source: DaySource,
  options: ReportOptions,
  paper: Paper,
): Work<string> {
  const { range, everyDay, colors } = options;
  const { settings, today } = source;
  const summary = summarize(source, range) as Summary;
  const months = cutRange(source, range, startsMonth);
  const title = dotted('Work days', settings.ownerName);
  yield 0.2;
  const verdict = target(source, range);
  yield 0.4;
  const figures = [
    totals(summary),
    verdict,
    allowances(source, range),
    monthTable(source, months),
    summary.planned > 0 &&
      markup`<small>Planned days are in brackets, and count in the office share.</small>`,
    lacksHolidays(settings, range) && markup`<small>${describeTableYears()}</small>`,
  ];
  yield 0.6;
  const pictures = calendars(source, months);
  yield 0.8;
  const days = months.flatMap((part) => dayTable(source, part, options));

  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<style>${pageStyle(paper, settings.accent, colors)}</style></head><body>
<header><h1>${title}</h1><b>${formatRange(range)}</b><small>Made with Dayperch on ${formatDate(today)}</small></header>
${figures}${pictures}${days.length > 0 && markup`<h2>${everyDay ? 'Every day' : 'Notes'}</h2>`}${days}
</body></html>`.html;
}
