import { Row } from '../../components/layout/Row';
import { STATUS_INFO } from '../../constants/statuses';
import { quoted, rowName } from '../../core/transfer/rowCollector';
import { dotted, formatFullDate } from '../../core/wording';
import type { ParsedImport } from '../../types/transfer';

const SHOWN = 3;

export function FirstRows({ parsed: { format, rows, skipped } }: { parsed: ParsedImport }) {
  return [...rows.slice(0, SHOWN), ...skipped.slice(0, SHOWN)]
    .sort((a, b) => a.line - b.line)
    .slice(0, SHOWN)
    .map((row, index) =>
      'reason' in row ? (
        <Row
          key={index}
          icon="remove-circle"
          hue="neutral"
          title={`${rowName(format, row.line)} is skipped`}
          caption={row.reason}
        />
      ) : (
        <Row
          key={index}
          icon={STATUS_INFO[row.status].icon}
          hue={row.status}
          title={formatFullDate(row.date, 'short')}
          caption={dotted(STATUS_INFO[row.status].label, row.note && quoted(row.note))}
        />
      ),
    );
}
