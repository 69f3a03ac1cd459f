import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Caption } from '../../components/basics/Caption';
import { Progress } from '../../components/charts/Meter';
import { Button } from '../../components/controls/Button';
import { PillButton } from '../../components/controls/PillButton';
import { Segmented } from '../../components/controls/Segmented';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { CheckRow, LinkRow } from '../../components/layout/Row';
import { MAX_LOG_BYTES, MEGABYTE } from '../../constants/limits';
import { UNREADABLE_FILE } from '../../core/refusal';
import { describePlan } from '../../core/transfer/importPlan';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { describeUnreadable } from '../../storage/snapshot';
import type { ImportChoices, ImportSource } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';
import { StorageBanners } from '../shared/StorageBanners';
import { ColumnsCard } from './ColumnsCard';
import { FirstRows } from './FirstRows';
import type { Outcome } from './ImportResult';
import { Overview } from './Overview';
import { Questions } from './Questions';
import { useImportPlan, type Answers } from './useImportPlan';

interface Props {
  source: ImportSource;
  answers: Answers;
  onAnswer(patch: Partial<Answers>): void;
  onBack(): void;
  onDone(outcome: Outcome): void;
}

const MODES = [
  { value: 'merge', label: 'Merge' },
  { value: 'replace', label: 'Replace all' },
] as const;

export function ImportPreview({ source, answers, onAnswer, onBack, onDone }: Props) {
  const navigation = useNavigation();
  const { applyImport, offerReminder } = useActions();
  const { run, busy, failure } = useTask();
  const unreadable = useAppState(describeUnreadable);
  const { parsed, plan, withSettings, settled, progress } = useImportPlan(source, answers);
  const [written, setWritten] = useState(0);
  const { choices, mode } = answers;
  const choose = (patch: ImportChoices) => onAnswer({ choices: { ...choices, ...patch } });
  const importable = parsed && !parsed.problem && (parsed.rows.length > 0 || source.isBackup);

  // Leaving now would hide whether the import was saved.
  usePreventRemove(busy, () => undefined);

  async function confirm() {
    if (!parsed || !plan) return;
    await applyImport(plan, setWritten);
    if (withSettings && parsed.hadReminder) offerReminder();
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
          {busy ? (
            <Progress label="Importing…" share={written} />
          ) : (
            progress && <Progress {...progress} />
          )}
          <Button
            label="Confirm"
            disabled={busy || !settled || !importable || !plan || plan.tooLarge}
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
      {parsed && <Questions parsed={parsed} choices={choices} onChoose={choose} />}
      {importable && plan && (
        <Card>
          <Segmented
            label="Import mode"
            options={MODES}
            value={mode}
            onChange={(next) => onAnswer({ mode: next })}
          />
          <Caption
            aria-live="polite"
            tone={plan.daysRemoved + plan.notesLost > 0 ? 'danger' : 'muted'}
          >
            {describePlan(plan)}
          </Caption>
          {parsed.settings && (
            <CheckRow
              label="Also import settings"
              value={withSettings}
              onChange={(ticked) => onAnswer({ withSettings: ticked })}
            />
          )}
        </Card>
      )}
      {parsed && parsed.rows.length + parsed.skippedCount > 0 && (
        <Card title="The first rows, as read">
          <FirstRows parsed={parsed} />
          {(plan?.conflicts.length ?? 0) + parsed.skippedCount + parsed.headings.length > 0 && (
            <LinkRow
              icon="list"
              hue="neutral"
              title={
                (plan?.conflicts.length ?? 0) + parsed.skippedCount > 0
                  ? 'See conflicts and skipped rows'
                  : 'See headings'
              }
              onPress={() => {
                const { format, headings, skipped, skippedCount } = parsed;
                navigation.navigate('ImportDetails', {
                  format,
                  headings,
                  skipped,
                  skippedCount,
                  conflicts: plan?.conflicts ?? [],
                });
              }}
            />
          )}
        </Card>
      )}
      {parsed?.columns && (
        <ColumnsCard columns={parsed.columns} onChange={(roles) => choose({ roles })} />
      )}
    </ModalScreen>
  );
}
