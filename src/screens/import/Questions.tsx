import { Caption } from '../../components/basics/Caption';
import { Button } from '../../components/controls/Button';
import { Pills } from '../../components/controls/Pills';
import { Segmented } from '../../components/controls/Segmented';
import { TapShield } from '../../components/gestures/TapShield';
import { Card } from '../../components/layout/Card';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { yearOf } from '../../core/dates';
import { quoted } from '../../core/transfer/rowCollector';
import { suggestStatus } from '../../core/transfer/statusWords';
import { counted } from '../../core/wording';
import { useAppState } from '../../hooks/useAppStore';
import type { ImportChoices, ParsedImport } from '../../types/transfer';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  parsed: ParsedImport;
  choices: ImportChoices;
  onChoose(patch: ImportChoices): void;
}

const MEANINGS = [
  ...STATUSES.map((status) => ({ ...STATUS_INFO[status], value: status, hue: status })),
  { value: undefined, label: 'Skip' },
];

const DATE_ORDERS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

const UNTIL_CHOSEN = 'Rows like it are skipped until you choose.';

/** What the file leaves open, or could be wrong about. */
export function Questions({ parsed, choices, onChoose }: Props) {
  const { order, yearless, rowsWithoutStatus, unknownWords } = parsed;
  const thisYear = useAppState((state) => yearOf(state.today));
  // The years on offer follow the chosen one, so any can be reached.
  const years = [-3, -2, -1, 0, 1].map((step) => (choices.year ?? thisYear) + step);
  const suggested = unknownWords.flatMap(({ key, word }) => {
    const status = choices.words?.get(key) ? undefined : suggestStatus(word);
    return status ? [[key, status] as const] : [];
  });

  return (
    <>
      {order && (
        <Card title={`Which day is ${order.text}?`}>
          {!order.value && <Caption>{UNTIL_CHOSEN}</Caption>}
          <Segmented
            label="Date order"
            options={DATE_ORDERS}
            value={order.value}
            onChange={(dateOrder) => onChoose({ dateOrder })}
          />
        </Card>
      )}
      {yearless !== undefined && (
        <Card title={`Which year is ${yearless} in?`}>
          {!choices.year && <Caption>{UNTIL_CHOSEN}</Caption>}
          <Pills
            label="Year"
            options={years.map((value) => ({ value, label: `${value}` }))}
            isChosen={(year) => year === choices.year}
            onChoose={(year) => onChoose({ year })}
          />
          <TapShield after={choices.year} />
        </Card>
      )}
      {rowsWithoutStatus > 0 && (
        <Card title="Which status do these days have?">
          <ChoiceRow
            title="No status"
            caption={counted(rowsWithoutStatus, 'row')}
            options={MEANINGS}
            value={choices.status}
            onChange={(status) => onChoose({ status })}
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
              onChange={(status) => onChoose({ words: new Map(choices.words).set(key, status) })}
            />
          ))}
          {unknownWords.some(({ word }) => suggestStatus(word)) && (
            <Button
              label="Use suggestions"
              icon="sparkles"
              look="tinted"
              disabled={suggested.length === 0}
              onPress={() => onChoose({ words: new Map([...(choices.words ?? []), ...suggested]) })}
            />
          )}
        </Card>
      )}
    </>
  );
}
