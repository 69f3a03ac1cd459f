import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../basics/Text';
import { IconButton } from './IconButton';

interface Props {
  /** Ends the buttons' names, as in "Raise the target". */
  name: string;
  value: number;
  text: string;
  least: number;
  most: number;
  step?: number;
  large?: boolean;
  onChange(value: number): void;
}

export function Stepper({ name, value, text, least, most, step = 1, large, onChange }: Props) {
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <IconButton
        tinted
        icon="remove"
        label={`Lower ${name}`}
        disabled={value <= least}
        onPress={() => onChange(Math.max(least, (Math.ceil(value / step) - 1) * step))}
      />
      <Text
        aria-live="polite"
        variant={large ? 'display' : 'cardTitle'}
        growth="large"
        centered
        style={styles.value}
      >
        {text}
      </Text>
      <IconButton
        tinted
        icon="add"
        label={`Raise ${name}`}
        disabled={value >= most}
        onPress={() => onChange(Math.min(most, (Math.floor(value / step) + 1) * step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
