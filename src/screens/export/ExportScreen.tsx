import { useMemo, useState } from 'react';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Row, SwitchRow } from '../../components/layout/Row';
import { monthOf } from '../../core/dates';
import { countEntries, entriesWithin } from '../../core/log';
import { monthsFrom, rangeError } from '../../core/periods';
import { counted } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import type { ExportOptions } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';
import { RangeFields } from '../shared/RangeFields';

const FORMATS = [
  { value: 'json', label: 'JSON' },
  { value: 'csv', label: 'CSV' },
] as const;

const PERIODS = [
  { value: false, label: 'All' },
  { value: true, label: 'Range' },
];

export function ExportScreen() {
  const { exportFile, shareFile } = useActions();
  const { run, busy, failure } = useTask();
  const log = useAppState((state) => state.log);
  const today = useAppState((state) => state.today);
  const [format, setFormat] = useState<ExportOptions['format']>('json');
  const [includeNotes, setIncludeNotes] = useState(true);
  const [limited, setLimited] = useState(false);
  const [dates, setDates] = useState(() => monthsFrom(monthOf(today)));
  const [savedName, setSavedName] = useState<string>();

  const range = limited ? dates : undefined;
  const error = range && rangeError(range, Infinity);
  const count = useMemo(
    () => (range ? entriesWithin(log, range).length : countEntries(log)),
    [log, range],
  );

  useAnnouncement(savedName && `Saved as ${savedName}`);

  async function exportAndShare() {
    setSavedName(undefined);
    const name = await exportFile({ format, range, includeNotes });
    setSavedName(name);
    await shareFile(name);
  }

  return (
    <ModalScreen
      title="Export"
      footer={
        <>
          {failure && <Banner {...failure} />}
          <Button
            label={busy && !savedName ? 'Exporting…' : 'Export'}
            disabled={busy || count === 0}
            onPress={() => run(exportAndShare)}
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
        <Segmented label="Period" options={PERIODS} value={limited} onChange={setLimited} />
        {range && <RangeFields range={range} error={error} onChange={setDates} />}
        {!error && (
          <Text variant="caption" tone="muted">
            {count > 0 ? `${counted(count, 'day')} to export` : 'No days marked in this period'}
          </Text>
        )}
      </Card>
      {savedName !== undefined && (
        <Card role="status">
          <Row
            icon="checkmark-circle"
            hue="accent"
            title={savedName}
            caption="Saved in the app. Share it to keep a copy off this phone; Import lists it too."
          />
        </Card>
      )}
    </ModalScreen>
  );
}
