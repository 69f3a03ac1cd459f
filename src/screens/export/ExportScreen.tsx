import { useMemo, useState } from 'react';
import { Caption } from '../../components/basics/Caption';
import { Button } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Row, SwitchRow } from '../../components/layout/Row';
import { monthOf } from '../../core/dates';
import { isSameJson } from '../../core/json';
import { countEntries, entriesWithin } from '../../core/log';
import {
  asNamedPeriod,
  monthsFrom,
  rangeError,
  rangeOfPeriod,
  stepPeriod,
  supportedPart,
  type Period,
} from '../../core/periods';
import { counted } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState, useSetting } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import type { ExportOptions } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';
import { PERIOD_OPTIONS, PeriodStepper } from '../shared/PeriodStepper';
import { RangeFields } from '../shared/RangeFields';
import { useOwnerName } from '../shared/useOwnerName';

const FORMATS = [
  { value: 'json', label: 'JSON' },
  { value: 'csv', label: 'CSV' },
] as const;

const PERIODS = [
  { value: 'all', label: 'All' } as const,
  ...PERIOD_OPTIONS,
  { value: 'custom', label: 'Range' } as const,
];

export function ExportScreen() {
  const { exportAndShare } = useActions();
  const { run, busy, failure } = useTask();
  const log = useAppState((state) => state.log);
  const today = useAppState((state) => state.today);
  const [format, setFormat] = useState<ExportOptions['format']>('json');
  const [includeNotes, setIncludeNotes] = useState(true);
  const firstDay = useSetting('firstDayOfWeek');
  const owner = useOwnerName();
  /** All days, while unset. */
  const [period, setPeriod] = useState<Period>();
  const [saved, setSaved] = useState<{ name: string; choices: unknown }>();

  const range = useMemo(
    () => period && rangeOfPeriod(period, today, firstDay),
    [period, today, firstDay],
  );
  const choices = [format, includeNotes, range, owner.name];
  // The card names a file only under the options that made it.
  const savedName = saved && isSameJson(saved.choices, choices) ? saved.name : undefined;
  if (saved && !savedName) setSaved(undefined);
  const error = range && rangeError(range, Infinity);
  const count = useMemo(
    () => (range ? entriesWithin(log, range).length : countEntries(log)),
    [log, range],
  );

  useAnnouncement(savedName && `Saved as ${savedName}`);

  function choose(choice: (typeof PERIODS)[number]['value']) {
    if (choice === 'custom')
      setPeriod({ unit: 'custom', range: supportedPart(range ?? monthsFrom(monthOf(today))) });
    else setPeriod(choice === 'all' ? undefined : choice);
  }

  function start() {
    setSaved(undefined);
    owner.save();
    return exportAndShare({ format, range, includeNotes }, (name) => setSaved({ name, choices }));
  }

  return (
    <ModalScreen
      title="Export"
      footer={
        <>
          {savedName !== undefined && (
            <Card dense role="status">
              <Row
                icon="checkmark-circle"
                hue="accent"
                title={savedName}
                caption="Saved in the app"
              />
            </Card>
          )}
          {failure && <Banner {...failure} />}
          <Button
            label={busy && !savedName ? 'Exporting…' : 'Export'}
            disabled={busy || count === 0}
            onPress={() => run(start)}
          />
        </>
      }
    >
      <Card washed title="Format">
        <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
        {format === 'json' ? (
          <Row
            icon="archive"
            hue="accent"
            title={range ? 'Backup of a range' : 'Full backup'}
            caption={
              range
                ? 'Days and notes, without your settings'
                : 'Days, notes and settings, for a new phone'
            }
          />
        ) : (
          <>
            <Row
              icon="grid"
              hue="accent"
              title="Entries only"
              caption="One row a day, for a spreadsheet"
            />
            <SwitchRow
              icon="document-text"
              hue="amber"
              title="Include notes"
              caption="Leave them out for a team lead"
              value={includeNotes}
              onChange={setIncludeNotes}
            />
          </>
        )}
      </Card>
      <Card title="Period">
        <Segmented
          label="Period"
          options={PERIODS}
          columns={3}
          value={period ? (period.unit === 'custom' ? 'custom' : asNamedPeriod(period)) : 'all'}
          onChange={choose}
        />
        {period &&
          range &&
          (period.unit === 'custom' ? (
            <RangeFields
              range={range}
              error={error}
              onChange={(dates) => setPeriod({ unit: 'custom', range: dates })}
            />
          ) : (
            <PeriodStepper range={range} onStep={(step) => setPeriod(stepPeriod(period, step))} />
          ))}
        {!error && (
          <Caption>
            {count > 0 ? `${counted(count, 'day')} to export` : 'No days marked in this period'}
          </Caption>
        )}
      </Card>
      <Card dense>{owner.field}</Card>
    </ModalScreen>
  );
}
