import { STATUSES } from '../../constants/statuses';
import { SURFACES } from '../../theme/palette';
import type { Status } from '../../types/model';
import type { Paper } from '../../types/services';
import type { Markup } from './markup';

const LETTER_COUNTRIES = 'US CA MX PH CL CO CR GT PA PR SV VE DO NI BZ'.split(' ');

export const paperFor = (country = ''): Paper =>
  LETTER_COUNTRIES.includes(country)
    ? { width: 612, height: 792, margin: 40 }
    : { width: 595, height: 842, margin: 40 };

/** A status's colour, and the text that reads on it. */
export type ReportColors = Record<Status, { fill: string; onFill: string }>;

/** Always light, in the system's font: the printer waits for no other. */
export function pageStyle(
  { width, height, margin }: Paper,
  accent: string,
  colors: ReportColors,
): Markup {
  const { card, text, muted, line, page } = SURFACES.light;
  const statuses = STATUSES.map(
    (status) =>
      `.${status} { background: ${colors[status].fill}; border-color: ${colors[status].fill}; color: ${colors[status].onFill} }`,
  );
  return {
    html: `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { color-scheme: only light; background: ${card}; color: ${text}; font: 9.5pt/1.35 -apple-system, Roboto, system-ui, sans-serif }
@media screen { body { max-width: ${width - 2 * margin}pt; margin: auto } }
h1 { font-size: 20pt; line-height: 1.2; overflow-wrap: anywhere }
h2 { font-size: 12pt; margin: 14pt 0 5pt; page-break-after: avoid }
h3 { font-size: 9.5pt; margin: 7pt 0 2pt; page-break-after: avoid }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${accent} }
small { display: block; font-size: 8.5pt; color: ${muted} }
.figures { display: flex; gap: 6pt; margin-top: 12pt }
.figure { flex: 1; padding: 8pt; border-radius: 8pt; background: ${page} }
.figure big { display: block; font-size: 18pt; font-weight: 700 }
table, tbody { display: block }
tr { display: flex; padding: 2.5pt 0; border-bottom: 0.5pt solid ${line}; page-break-inside: avoid }
th, td { flex: 1; padding: 0 4pt 0 0; text-align: left; white-space: pre-wrap; overflow-wrap: anywhere }
.numbers td, .numbers th { text-align: right }
.numbers tr > :first-child { flex: 1.6; text-align: left }
.numbers tr > :last-child { flex: 1.3 }
.wide-end tr > :last-child { flex: 2.2 }
.together, .months { page-break-inside: avoid }
.months { display: flex; gap: 2.4% }
.month { width: 23.2% }
.grid { display: grid; grid-template-columns: repeat(7, 1fr); gap: 1pt; font-size: 6.5pt; line-height: 1.15; text-align: center }
:where(.day) { height: 18pt; border: 1pt solid transparent; border-radius: 3pt; color: ${muted} }
.day b { display: block; font-size: 7pt }
.key { display: inline-block; margin: 0 8pt 2pt 0; font-size: 8.5pt }
.key .day { display: inline-block; width: 13pt; height: auto; text-align: center; font-weight: 700 }
${statuses.join('\n')}
.planned { background: none; border-style: dashed; border-color: ${text}; color: ${text} }`,
  };
}
