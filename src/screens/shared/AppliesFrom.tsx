import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { PillButton } from '../../components/controls/PillButton';
import { Segmented } from '../../components/controls/Segmented';
import { formatRelativeDay } from '../../core/wording';
import { useAppState } from '../../hooks/useAppStore';
import { SIZE, SPACE } from '../../theme/scales';
import type { DateKey } from '../../types/model';
import { MomentRow } from './MomentRow';

interface Props {
  /** Undefined for all days. */
  from: DateKey | undefined;
  onChange(from: DateKey | undefined): void;
}

const REACHES = [
  { value: false, label: 'From a date' },
  { value: true, label: 'All days' },
];

/** Says from when a changed rule holds, and offers another date or all days. */
export function AppliesFrom({ from, onChange }: Props) {
  const today = useAppState((state) => state.today);
  const [open, setOpen] = useState(false);
  const text = from
    ? `Applies from ${formatRelativeDay(from, today)}. Earlier days keep their rule.`
    : 'Applies to all days.';
  return (
    <>
      <View style={styles.line}>
        <Caption aria-live="polite" style={styles.words}>
          {text}
        </Caption>
        {!open && <PillButton label="Change" onPress={() => setOpen(true)} />}
      </View>
      {open && (
        <Segmented
          label="The change applies"
          options={REACHES}
          value={!from}
          onChange={(all) => onChange(all ? undefined : (from ?? today))}
        />
      )}
      {open && from && (
        <MomentRow mode="date" title="From" label="Applies from" value={from} onChange={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: SIZE.touch },
  words: { flex: 1 },
});
