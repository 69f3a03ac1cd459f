import { useNavigation } from '@react-navigation/native';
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

/** The buttons in Calendar's title row. */
export const TitleButtons = memo(function TitleButtons({ filling, onStart, onDone }: Props) {
  const navigation = useNavigation();
  const { width, narrow } = useLayout();
  const { stepBack } = useActions();
  const canStepBack = useAppState((state) => state.canStepBack);
  const justUndone = useAppState(({ message }) =>
    message?.action === 'redo' ? message : undefined,
  );
  const StepBack = width < FITS_LABEL ? IconButton : PillButton;
  return (
    <View style={[styles.row, filling && styles.apart]}>
      {canStepBack && <StepBack label="Step back" icon="arrow-undo" onPress={stepBack} />}
      {filling ? (
        <PillButton label="Done" filled onPress={onDone} />
      ) : (
        <>
          <IconButton
            tinted
            testID="open-days"
            icon="search"
            label="Search days"
            onPress={() => navigation.navigate('Days', {})}
          />
          <PillButton label="Quick fill" icon={narrow ? undefined : 'brush'} onPress={onStart} />
        </>
      )}
      <TapShield after={filling} />
      {justUndone && <TapShield key={justUndone.expiresAt} />}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, apart: { gap: SPACE.sm } });
