import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { PillButton } from '../../components/controls/PillButton';
import { TapShield } from '../../components/gestures/TapShield';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';

interface Props {
  filling: boolean;
  onStart(): void;
  onDone(): void;
}

/** The card width from which "Step back" fits between the title and Done. */
const FITS_LABEL = 350;

/** Quick fill's part of the title row. */
export const QuickFillButtons = memo(function QuickFillButtons({
  filling,
  onStart,
  onDone,
}: Props) {
  const { stepBack } = useActions();
  const canStepBack = useAppState((state) => state.canStepBack);
  const justUndone = useAppState(({ message }) =>
    message?.action === 'redo' ? message : undefined,
  );
  const StepBack = useLayout().width < FITS_LABEL ? IconButton : PillButton;
  return (
    <View style={styles.row}>
      {canStepBack && <StepBack label="Step back" icon="arrow-undo" onPress={stepBack} />}
      {filling ? (
        <PillButton label="Done" filled onPress={onDone} />
      ) : (
        <PillButton label="Quick fill" icon="brush" onPress={onStart} />
      )}
      <TapShield after={filling} />
      {justUndone && <TapShield key={justUndone.expiresAt} />}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.sm } });
