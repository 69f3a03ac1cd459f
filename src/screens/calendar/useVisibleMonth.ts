import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { monthOf } from '../../core/dates';
import { useActions, useAppState } from '../../hooks/useAppStore';
import type { TabRoutes } from '../../types/routes';

/** The month on show. While that is today's month, it rolls over with the date unless `pinned`. */
export function useVisibleMonth({ pinned }: { pinned: boolean }) {
  const { refreshToday } = useActions();
  const thisMonth = useAppState((state) => monthOf(state.today));
  const [month, setMonth] = useState(thisMonth);
  const showToday = useCallback(() => setMonth(monthOf(refreshToday())), [refreshToday]);

  const [wasThisMonth, setWasThisMonth] = useState(thisMonth);
  if (thisMonth !== wasThisMonth) {
    setWasThisMonth(thisMonth);
    if (month === wasThisMonth && !pinned) setMonth(thisMonth);
  }

  const { params } = useRoute<RouteProp<TabRoutes, 'Calendar'>>();
  const [followed, setFollowed] = useState(params);
  if (params !== followed) {
    setFollowed(params);
    if (params) setMonth(params.month);
  }

  return { month, setMonth, showToday };
}
