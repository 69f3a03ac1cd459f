import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ModalScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/scales';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';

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
            ? 'Your days as they were before are kept under Automatic backups in Import.'
            : 'The days are saved and on your calendar.'}
        </Text>
      </Card>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: SPACE.xxl } });
