import { useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { capitalize, counted } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';

/** Offers back what storage has lost and the safety copy still holds. */
export function SafetyOffer() {
  const { restoreSafetyCopy, discardSafetyCopy } = useActions();
  const offer = useAppState((state) => state.safetyOffer);
  const { run, failure } = useTask();
  const [discarding, setDiscarding] = useState(false);
  if (!offer) return null;

  const lost = [offer.days > 0 && counted(offer.days, 'day'), offer.settings && 'your settings']
    .filter(Boolean)
    .join(' and ');
  return (
    <>
      <Banner
        tone="offer"
        title={`${capitalize(lost)} can be restored`}
        detail={failure?.title ?? 'The phone’s storage lost data, but Dayperch kept a safety copy.'}
        actions={[
          { label: 'Restore', onPress: () => run(restoreSafetyCopy) },
          { label: 'Discard', onPress: () => setDiscarding(true) },
        ]}
      />
      {discarding && (
        <ConfirmDialog
          title="Discard the safety copy?"
          message={`${capitalize(lost)} will be gone for good.`}
          confirmLabel="Discard"
          onCancel={() => setDiscarding(false)}
          onConfirm={() => {
            setDiscarding(false);
            void run(discardSafetyCopy);
          }}
        />
      )}
    </>
  );
}
