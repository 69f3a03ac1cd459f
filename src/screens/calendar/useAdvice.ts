import { useState } from 'react';
import { isBackupDue } from '../../core/backups';
import { isEmpty } from '../../core/log';
import { useAppState } from '../../hooks/useAppStore';
import { areSettingsKnown } from '../../storage/snapshot';

/** The one piece of advice that Calendar has, if any. A target is offered only after a mark. */
export function useAdvice() {
  const justMarked = useAppState(
    (state) => state.message?.action === 'undo' && !isEmpty(state.log),
  );
  const [hasMarked, setHasMarked] = useState(false);
  if (justMarked && !hasMarked) setHasMarked(true);
  return useAppState((state) => {
    if (!areSettingsKnown(state) || state.newerFormat) return undefined;
    if (isBackupDue(state)) return 'backup';
    const { officeTarget, targetOffered } = state.settings;
    return hasMarked && !officeTarget && !targetOffered ? 'target' : undefined;
  });
}
