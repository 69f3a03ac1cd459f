import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { monthOf } from '../../core/dates';
import { useActions, useAppState } from '../../hooks/useAppStore';
import type { MonthKey } from '../../types/model';
import type { TabRoutes } from '../../types/routes';

/** The month on show. While that is today's month, it rolls over with the date. */
export function useVisibleMonth() {
  const { refreshToday } = useActions();
  const thisMonth = useAppState((state) => monthOf(state.today));
  const [other, setOther] = useState<MonthKey>();
  const setMonth = useCallback(
    (month: MonthKey) => setOther(month === thisMonth ? undefined : month),
    [thisMonth],
  );
  const showToday = useCallback(() => {
    refreshToday();
    setOther(undefined);
  }, [refreshToday]);

  const { params } = useRoute<RouteProp<TabRoutes, 'Calendar'>>();
  const [followed, setFollowed] = useState(params);
  if (params !== followed) {
    setFollowed(params);
    if (params) setMonth(params.month);
  }

  return { month: other ?? thisMonth, setMonth, showToday };
}
