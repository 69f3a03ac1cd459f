import { useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { describeRecords } from '../../core/formats/records';
import { SAVE_FAILED, UPDATE_NEEDED } from '../../core/refusal';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { describeUnreadable } from '../../storage/snapshot';
import { SafetyOffer } from './SafetyOffer';

/** Whatever has gone wrong with storage, each with its way out. */
export function StorageBanners() {
  const { retryStorage, giveUpUnreadable, acknowledgeDamage } = useActions();
  const saveFailed = useAppState((state) => state.saveFailed);
  const newerFormat = useAppState((state) => state.newerFormat);
  const importCutShort = useAppState((state) => state.importCutShort);
  const damaged = useAppState((state) => describeRecords(state.damaged));
  const unreadable = useAppState(describeUnreadable);
  const [tries, setTries] = useState(0);
  const [givingUp, setGivingUp] = useState(false);

  if (newerFormat) {
    return (
      <Banner
        title={UPDATE_NEEDED}
        detail="A newer version saved it. This one leaves it untouched, and saves no changes."
      />
    );
  }

  // A retry that works takes these banners away, so every one counted here has failed.
  const retry = { label: 'Retry', onPress: () => retryStorage().then(() => setTries(tries + 1)) };
  const tried = tries > 0 ? `Tried again ${tries === 1 ? 'once' : `${tries} times`}.` : undefined;
  const giveUp = { label: 'Go on without it', onPress: () => setGivingUp(true) };
  return (
    <>
      {saveFailed && (
        <Banner
          title={SAVE_FAILED}
          detail={tried && `${tried} Is the phone full?`}
          actions={[retry]}
        />
      )}
      {unreadable !== '' && (
        <Banner
          title={`Couldn't read ${unreadable}`}
          detail={
            tried
              ? `${tried} Close Dayperch fully and open it again.`
              : 'What is stored there is untouched. Your changes are added once it can be read.'
          }
          actions={tried ? [retry, giveUp] : [retry]}
        />
      )}
      <SafetyOffer />
      {damaged !== '' && (
        <Banner
          title={importCutShort ? `Check ${damaged}` : `Found damaged data in ${damaged}`}
          detail={
            importCutShort
              ? 'An import was cut short and could not be undone, so days there may be missing or changed.'
              : 'Everything readable was kept. Check for anything missing.'
          }
          actions={[{ label: 'OK', onPress: acknowledgeDamage }]}
        />
      )}
      {givingUp && (
        <ConfirmDialog
          title="Give up what can't be read?"
          message="Try a restart first. Only the part that fails is given up, and whatever the safety copy holds of it is offered back."
          confirmLabel="Give it up"
          onCancel={() => setGivingUp(false)}
          onConfirm={() => {
            setGivingUp(false);
            void giveUpUnreadable();
          }}
        />
      )}
    </>
  );
}
