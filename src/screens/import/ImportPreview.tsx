import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Text } from '../../components/basics/Text';
import { Progress } from '../../components/charts/Meter';
import { Button } from '../../components/controls/Button';
import { PillButton } from '../../components/controls/PillButton';
import { Segmented } from '../../components/controls/Segmented';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { CheckRow, LinkRow } from '../../components/layout/Row';
import { MAX_LOG_BYTES, MEGABYTE } from '../../constants/limits';
import { UNREADABLE_FILE } from '../../core/refusal';
import { describePlan, planImport } from '../../core/transfer/importPlan';
import { readImport } from '../../core/transfer/readImport';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { useWork } from '../../hooks/useWork';
import { describeUnreadable, isFullyRead } from '../../storage/snapshot';
import type { ImportChoices, ImportMode } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';
import { StorageBanners } from '../shared/StorageBanners';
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
  const fullyRead = useAppState(isFullyRead);
  const unreadable = useAppState(describeUnreadable);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [mode, setMode] = useState<ImportMode>('merge');
  const [withSettings, setWithSettings] = useState(false);
  const [written, setWritten] = useState(0);

  const read = useWork(useCallback(() => readImport(source.text, choices), [source, choices]));
  const parsed = read.result;
  const planned = useWork(
    useCallback(
      function* () {
        // Days that have not been read could be conflicts.
        if (parsed && fullyRead)
          return yield* planImport(log, parsed, mode, new Date().toISOString());
      },
      [fullyRead, log, parsed, mode],
    ),
  );
  const plan = planned.result;
  const settled = read.done && planned.done;

  // Leaving now would hide whether the import was saved.
  usePreventRemove(busy, () => undefined);

  async function confirm() {
    if (!parsed || !plan) return;
    await applyImport(plan, withSettings ? parsed.settings : undefined, setWritten);
    onDone({
      imported: parsed.rows.length,
      skipped: parsed.skippedCount,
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
          {(!parsed || read.share > 0) && <Progress label="Reading…" share={read.share} />}
          {!busy && planned.share > 0 && <Progress label="Comparing…" share={planned.share} />}
          <Button
            label="Confirm"
            disabled={busy || !settled || !parsed?.rows.length || !plan || plan.tooLarge}
            onPress={() => run(confirm)}
          />
        </>
      }
    >
      <Overview name={source.name} parsed={parsed} conflicts={plan?.conflicts.length} />
      {unreadable !== '' && <StorageBanners />}
      {parsed?.problem !== undefined && <Banner title={UNREADABLE_FILE} detail={parsed.problem} />}
      {parsed && plan?.tooLarge && (
        <Banner
          title="This is too much to store"
          detail={`Your days would take more than ${MAX_LOG_BYTES[parsed.format] / MEGABYTE} MB. Import fewer rows, or shorter notes.`}
        />
      )}
      {parsed?.suspectQuoteLine !== undefined && (
        <Banner
          title={`Check the quote on line ${parsed.suspectQuoteLine}`}
          detail="The lines after it look like rows, but they are inside the quote and count as its text."
        />
      )}
      {parsed && <Questions parsed={parsed} choices={choices} onChange={setChoices} />}
      {parsed && plan && !parsed.problem && (
        <Card>
          <Segmented label="Import mode" options={MODES} value={mode} onChange={setMode} />
          <Text
            aria-live="polite"
            variant="caption"
            tone={plan.daysRemoved + plan.notesLost > 0 ? 'danger' : 'muted'}
          >
            {describePlan(plan)}
          </Text>
          {parsed.settings && (
            <CheckRow
              label="Also import settings"
              value={withSettings}
              onChange={setWithSettings}
            />
          )}
        </Card>
      )}
      {parsed && plan && plan.conflicts.length + parsed.skippedCount > 0 && (
        <Card dense>
          <LinkRow
            icon="list"
            hue="neutral"
            title="See conflicts and skipped rows"
            onPress={() => {
              const { format, skipped, skippedCount } = parsed;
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
