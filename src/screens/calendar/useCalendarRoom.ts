import { clamp } from '../../core/numbers';
import { useSetting } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { SIZE, SPACE } from '../../theme/scales';

/** The heights of what shares the screen with the grid. */
const HEIGHTS = {
  aroundGrid: 123,
  todayHeading: 22,
  hint: 26,
  note: 36,
  missedDay: 68,
  target: 118,
  extraLines: 44,
};

/**
 * Shares the screen's height out. It depends on the settings and not on the days, so that neither a
 * mark nor another month moves the Today buttons.
 */
export function useCalendarRoom(hasHint: boolean) {
  const { safeHeight, titleHeight, statusButtonHeight, compact, dense, gap } = useLayout();
  const target = useSetting('officeTarget');
  const hasUsualWeek = useSetting('usualWeek') !== undefined;
  const todayCard =
    HEIGHTS.todayHeading + statusButtonHeight + gap + 2 * (dense ? SPACE.md : SPACE.lg);
  const extraLines = hasUsualWeek || target?.window === 'rolling' ? HEIGHTS.extraLines : 0;
  const underToday = compact
    ? -SPACE.sm
    : (target ? HEIGHTS.target : HEIGHTS.missedDay) + extraLines;
  const taken =
    titleHeight +
    HEIGHTS.aroundGrid +
    (hasHint ? HEIGHTS.hint : 0) +
    gap +
    todayCard +
    underToday +
    SIZE.tabBar;
  const room = safeHeight - taken;
  const gridHeight = compact ? clamp(room, 6 * 30, 6 * 36) : clamp(room, 6 * 36, 6 * 44);
  return { gridHeight, hasNoteRoom: room - gridHeight >= HEIGHTS.note };
}
