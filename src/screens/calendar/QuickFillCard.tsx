import { View } from 'react-native';
import { Card } from '../../components/Card';
import { StatusButtons } from '../../components/StatusButtons';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import type { Status } from '../../types/model';

export function QuickFillCard({
  status,
  onChange,
}: {
  status: Status;
  onChange(status: Status): void;
}) {
  const { compact } = useLayout();
  return (
    <Card washed dense={compact}>
      <View>
        <Text role="heading" variant="cardTitle" growth="large">
          Quick fill
        </Text>
        <Text variant="caption" tone="muted" growth="large">
          Pick a mode, then tap days, drag across them, or tap a weekday name.
        </Text>
      </View>
      <StatusButtons name="fill" value={status} onPress={onChange} />
    </Card>
  );
}
