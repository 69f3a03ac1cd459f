import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Progress } from '../../components/Meter';
import { PillButton } from '../../components/PillButton';
import { CheckRow, LinkRow } from '../../components/Row';
import { ModalScreen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { MAX_LOG_BYTES, MEGABYTE } from '../../constants/limits';
import { UNREADABLE_FILE } from '../../core/refusal';
import { describePlan, planImport } from '../../core/transfer/importPlan';
import { readImport } from '../../core/transfer/readImport';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { useWork } from '../../hooks/useWork';
import type { ImportChoices, ImportMode } from '../../types/transfer';
import type { Outcome } from './ImportResult';
import { Overview } from './Overview';
import { Questions } from './Questions';
import type { Source } from './SourcePicker';

interface Props {
  source: Source;
  onBack(): void;
  onDone(outcome: Outcome): void;
}

const MODES = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace all' },
] as const;

export function ImportPreview({ source, onBack, onDone }: Props) {
  const navigation = useNavigation();
  const { applyImport } = useActions();
  const { run, busy, failure } = useTask();
  const log = useAppState((state) => state.log);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [mode, setMode] = useState<ImportMode>('merge');
  const [withSettings, setWithSettings] = useState(false);
  const [written, setWritten] = useState(0);

  const read = useWork(useCallback(() => readImport(source.text, choices), [source, choices]));
  const reading = read.result;
  const planned = useWork(
    useCallback(
      () => planImport(log, reading?.rows ?? [], mode, new Date().toISOString()),
      [log, reading, mode],
    ),
  );
  const plan = planned.result;
  const settled = read.done && planned.done;

  // Leaving now would hide whether the import was saved.
  usePreventRemove(busy, () => undefined);

  async function confirm() {
    if (!reading || !plan) return;
    await applyImport(plan, withSettings ? reading.settings : undefined, setWritten);
    onDone({
      imported: reading.rows.length,
      skipped: reading.skippedCount,
      backedUp: plan.keepsBackup,
    });
  }

  return (
    <ModalScreen
      title="Import"
      actions={!busy && <PillButton label="Back" icon="arrow-back" onPress={onBack} />}
      footer={
        <>
          {failure && <Banner {...failure} />}
          {busy && <Progress label="Importing…" share={written} />}
          {(!reading || read.share > 0) && <Progress label="Reading…" share={read.share} />}
          {!busy && planned.share > 0 && <Progress label="Comparing…" share={planned.share} />}
          <Button
            label="Confirm"
            disabled={busy || !settled || !reading?.rows.length || plan?.tooLarge}
            onPress={() => run(confirm)}
          />
        </>
      }
    >
      <Overview name={source.name} reading={reading} conflicts={plan?.conflicts.length ?? 0} />
      {reading?.problem !== undefined && (
        <Banner title={UNREADABLE_FILE} detail={reading.problem} />
      )}
      {plan?.tooLarge && (
        <Banner
          title="This is too much to store"
          detail={`Your days would take more than ${MAX_LOG_BYTES / MEGABYTE} MB. Import fewer rows, or shorter notes.`}
        />
      )}
      {reading?.suspectQuoteLine !== undefined && (
        <Banner
          title={`Check the quote on line ${reading.suspectQuoteLine}`}
          detail="The lines after it look like rows, but they are inside the quote and count as its text."
        />
      )}
      {reading && <Questions reading={reading} choices={choices} onChange={setChoices} />}
      {reading && plan && !reading.problem && (
        <Card>
          <Segmented label="Import mode" options={MODES} value={mode} onChange={setMode} />
          <Text
            aria-live="polite"
            variant="caption"
            tone={plan.daysRemoved + plan.notesLost > 0 ? 'danger' : 'muted'}
          >
            {describePlan(plan)}
          </Text>
          {reading.settings && (
            <CheckRow
              label="Also import settings"
              value={withSettings}
              onChange={setWithSettings}
            />
          )}
        </Card>
      )}
      {reading && plan && plan.conflicts.length + reading.skippedCount > 0 && (
        <Card dense>
          <LinkRow
            icon="list"
            hue="neutral"
            title="See conflicts and skipped rows"
            onPress={() => {
              const { format, skipped, skippedCount } = reading;
              navigation.navigate('ImportDetails', {
                format,
                skipped,
                skippedCount,
                conflicts: plan.conflicts,
              });
            }}
          />
        </Card>
      )}
    </ModalScreen>
  );
}
