import { useCallback, useState } from 'react';
import { planImport } from '../../core/transfer/importPlan';
import { readImport } from '../../core/transfer/readImport';
import { useAppState } from '../../hooks/useAppStore';
import { useDaySource } from '../../hooks/useDaySource';
import { useWork } from '../../hooks/useWork';
import { FIRST_SNAPSHOT, hasNoEntries, isFullyRead } from '../../storage/snapshot';
import type { ImportChoices, ImportMode, ImportSource } from '../../types/transfer';

export interface Answers {
  choices: ImportChoices;
  mode: ImportMode;
  /** Until the user says, a file's settings are taken only by an empty app. */
  withSettings?: boolean;
}

/** Reads the file and compares it with the log, both in slices, and again after each answer. */
export function useImportPlan(source: ImportSource, answers: Answers) {
  const { choices, mode } = answers;
  const { log, settings, today } = useDaySource();
  const fullyRead = useAppState(isFullyRead);
  const [wasEmpty] = useState(useAppState(hasNoEntries));
  const withSettings = answers.withSettings ?? wasEmpty;

  const read = useWork(
    useCallback(
      () => readImport(source, choices, { ...FIRST_SNAPSHOT, settings, today }),
      [source, choices, settings, today],
    ),
  );
  const parsed = read.result;
  const planned = useWork(
    useCallback(
      function* () {
        // Days that have not been read could be conflicts.
        if (!parsed || !fullyRead) return undefined;
        return yield* planImport(
          { log, settings },
          parsed,
          { mode, withSettings },
          new Date().toISOString(),
        );
      },
      [fullyRead, log, settings, parsed, mode, withSettings],
    ),
  );

  const reading = (!parsed || read.share > 0) && { label: 'Reading…', share: read.share };
  return {
    parsed,
    plan: planned.result,
    withSettings,
    settled: read.done && planned.done,
    progress: reading || (planned.share > 0 && { label: 'Comparing…', share: planned.share }),
  };
}
