import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import { ModalScreen } from '../shared/ModalScreen';

export interface Outcome {
  imported: number;
  skipped: number;
  backedUp: boolean;
}

export function ImportResult({ imported, skipped, backedUp }: Outcome) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const result = `${imported} imported, ${skipped} skipped`;
  useAnnouncement(result, { atOnce: true });
  return (
    <ModalScreen title="Import" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Card washed role="status" style={styles.card}>
        <Icon name="checkmark-circle" size={72} color={colors.accent} />
        <Text variant="heading" centered>
          {result}
        </Text>
        <Text tone="muted" centered>
          {backedUp
            ? 'Your days as they were before are kept under Backups in Import.'
            : 'The days are saved and on your calendar.'}
        </Text>
      </Card>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: SPACE.xxl } });
