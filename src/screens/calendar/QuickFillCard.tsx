import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { Card } from '../../components/layout/Card';
import { useLayout } from '../../hooks/useLayout';
import type { Status } from '../../types/model';

interface Props {
  status: Status;
  onChange(status: Status): void;
}

export function QuickFillCard({ status, onChange }: Props) {
  const { compact } = useLayout();
  const help = (
    <Text variant="caption" tone="muted" growth="large">
      Pick a mode, then tap days, drag across them, or tap a weekday name.
    </Text>
  );
  return (
    <Card washed dense={compact}>
      <View>
        <Text role="heading" variant="cardTitle" growth="large">
          Quick fill
        </Text>
        {!compact && help}
      </View>
      <StatusButtons name="fill" value={status} onPress={onChange} />
      {/* On a short screen the help would push the buttons under the tab bar. */}
      {compact && help}
    </Card>
  );
}
