import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { CloseButton } from '../../components/controls/IconButton';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { useActions } from '../../hooks/useAppStore';
import { SPACE } from '../../theme/scales';

export function TargetOffer() {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const end = useCallback(() => updateSettings({ targetOffered: true }), [updateSettings]);

  // It is offered once, so leaving the app ends it too.
  useEffect(() => {
    const leaving = AppState.addEventListener('change', end);
    return () => leaving.remove();
  }, [end]);

  return (
    <Card testID="advice" style={styles.card}>
      <Tappable
        style={styles.offer}
        onPress={() => {
          void end();
          navigation.navigate('Target');
        }}
      >
        <Row
          icon="flag"
          hue="WFO"
          title="Set an office target"
          caption="See how many days you need"
        />
      </Tappable>
      <CloseButton label="No thanks" onPress={end} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 6,
    paddingRight: SPACE.sm,
  },
  offer: { flex: 1 },
});
