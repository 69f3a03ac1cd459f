import { memo } from 'react';
import { Text } from '../../components/basics/Text';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { quoted } from '../../core/transfer/rowCollector';
import { capitalize, counted, formatDate } from '../../core/wording';
import type { ImportChoices, ParsedImport } from '../../types/transfer';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  parsed: ParsedImport;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
}

const MEANINGS = [
  ...STATUSES.map((status) => ({ ...STATUS_INFO[status], value: status, hue: status })),
  { value: undefined, label: 'Skip' },
];

const DATE_ORDERS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

/** What the file leaves open and only the user can settle. */
export const Questions = memo(function Questions({ parsed, choices, onChange }: Props) {
  const { columnQuestion, dateQuestion, unknownWords } = parsed;
  return (
    <>
      {columnQuestion && (
        <Card title="Which column is which?">
          {(['date', 'status', 'note'] as const).map((role) => (
            <ChoiceRow
              key={role}
              title={capitalize(role)}
              options={[
                ...columnQuestion.names.map((name, value) => ({ value, label: quoted(name) })),
                ...(role === 'note' ? [{ value: undefined, label: 'None' }] : []),
              ]}
              value={columnQuestion.columns[role]}
              onChange={(column) =>
                onChange({ ...choices, columns: { ...columnQuestion.columns, [role]: column } })
              }
            />
          ))}
        </Card>
      )}
      {dateQuestion && (
        <Card title={`Which day is ${dateQuestion.text}?`}>
          <Text variant="caption" tone="muted">
            {`It could be ${formatDate(dateQuestion.dayFirst)} or ${formatDate(dateQuestion.monthFirst)}. Rows like it are skipped until you choose.`}
          </Text>
          <Segmented
            label="Date order"
            options={DATE_ORDERS}
            value={choices.dateOrder}
            onChange={(dateOrder) => onChange({ ...choices, dateOrder })}
          />
        </Card>
      )}
      {unknownWords.length > 0 && (
        <Card title="What do these words mean?">
          {unknownWords.map(({ key, word, rows }) => (
            <ChoiceRow
              key={key}
              title={quoted(word)}
              caption={counted(rows, 'row')}
              options={MEANINGS}
              value={choices.words?.get(key)}
              onChange={(status) =>
                onChange({ ...choices, words: new Map(choices.words).set(key, status) })
              }
            />
          ))}
        </Card>
      )}
    </>
  );
});
