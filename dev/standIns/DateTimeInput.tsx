import { useState } from 'react';
import { FIRST_DATE, LAST_DATE } from '../../src/constants/limits';
import { isRealDate, isSupportedDate } from '../../src/core/dates';
import { FONT, SIZE } from '../../src/theme/scales';
import { useTheme } from '../../src/theme/useTheme';
import type { DateTimeInputProps } from '../../src/types/services';

/** The browser's own picker. Like a phone's, it reports only whole values. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { colors } = useTheme();
  const [halfTyped, setHalfTyped] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={halfTyped ?? value}
      {...(mode === 'date' && { min: FIRST_DATE, max: LAST_DATE })}
      onChange={({ target: { value: typed } }) => {
        const whole = mode === 'date' ? isRealDate(typed) && isSupportedDate(typed) : typed !== '';
        setHalfTyped(whole ? undefined : typed);
        if (whole) onChange(typed);
      }}
      onBlur={() => setHalfTyped(undefined)}
      style={{
        maxWidth: '100%',
        width: mode === 'date' ? 134 : undefined,
        height: SIZE.touch,
        padding: 0,
        border: 0,
        background: 'none',
        color: colors.text,
        font: `15px ${FONT.semibold}`,
      }}
    />
  );
}
