import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useActions } from '../../hooks/useAppStore';
import { useIsOpenTab } from '../../hooks/useIsOpenTab';
import type { FillMode } from '../../types/model';

/** Quick fill lasts until Done, Android's back, or leaving the tab. It remembers any mode but Clear. */
export function useQuickFill() {
  const [filling, setFilling] = useState(false);
  const [mode, setMode] = useState<FillMode>('WFO');
  const { keepEveryStep } = useActions();
  const startFill = useCallback(() => setFilling(true), []);
  const stopFill = useCallback(() => setFilling(false), []);

  if (!useIsOpenTab() && filling) stopFill();
  if (!filling && mode === 'CLEAR') setMode('WFO');

  useEffect(() => {
    if (!filling) return undefined;
    keepEveryStep(true);
    return () => keepEveryStep(false);
  }, [filling, keepEveryStep]);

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

  return { fillMode: filling ? mode : undefined, setFillMode: setMode, startFill, stopFill };
}
