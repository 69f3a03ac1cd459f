import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsOpenTab } from '../../hooks/useIsOpenTab';
import type { Status } from '../../types/model';

/** Quick fill lasts until Done, Android's back, or leaving the tab. It remembers its mode. */
export function useQuickFill() {
  const [filling, setFilling] = useState(false);
  const [status, setFillStatus] = useState<Status>('WFO');
  const startFill = useCallback(() => setFilling(true), []);
  const stopFill = useCallback(() => setFilling(false), []);

  if (!useIsOpenTab() && filling) stopFill();

  useFocusEffect(
    useCallback(() => {
      if (!filling || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        stopFill();
        return true;
      });
      return () => back.remove();
    }, [filling, stopFill]),
  );

  return { fillStatus: filling ? status : undefined, setFillStatus, startFill, stopFill };
}
