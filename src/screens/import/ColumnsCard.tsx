import { Card } from '../../components/layout/Card';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { withEllipsis } from '../../core/notes';
import { quoted } from '../../core/transfer/rowCollector';
import type { Column, Role } from '../../types/transfer';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  columns: readonly Column[];
  onChange(roles: Role[]): void;
}

const ROLES = [
  { value: 'date', label: 'Date' },
  { value: 'endDate', label: 'End date' },
  { value: 'status', label: 'Status' },
  { value: 'note', label: 'Note' },
  ...STATUSES.map((status) => ({
    value: status,
    label: `Tick for ${STATUS_INFO[status].label}`,
    hue: status,
  })),
  { value: 'tick', label: 'Tick for its heading' },
  { value: 'ignore', label: 'Ignore' },
] as const;

/** Only one column can have each of these. */
const SINGLE: readonly Role[] = ['date', 'endDate', 'status'];

export function ColumnsCard({ columns, onChange }: Props) {
  if (!columns.some(({ example }) => example)) return null;
  const assign = (chosen: Column, given: Role) =>
    onChange(
      columns.map((column) =>
        column === chosen
          ? given
          : column.role === given && SINGLE.includes(given)
            ? 'ignore'
            : column.role,
      ),
    );

  return (
    <Card title="Which column is which?">
      {columns.map(
        (column, index) =>
          (column.example !== '' || column.isHeaded) && (
            <ChoiceRow<Role>
              key={index}
              title={withEllipsis(column.name, 30)}
              caption={column.example ? quoted(column.example) : 'Empty'}
              options={ROLES}
              value={column.role}
              onChange={(role) => assign(column, role)}
            />
          ),
      )}
    </Card>
  );
}
