import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { Tile } from '../../components/controls/Tile';
import { Card } from '../../components/layout/Card';
import { useLayout } from '../../hooks/useLayout';
import type { FillMode } from '../../types/model';

interface Props {
  mode: FillMode;
  onChange(mode: FillMode): void;
}

export function QuickFillCard({ mode, onChange }: Props) {
  const { dense, statusButtonHeight } = useLayout();
  return (
    <Card washed dense={dense}>
      <Text role="heading" variant="cardTitle" growth="large">
        Quick fill
      </Text>
      <StatusButtons name="fill" value={mode} onPress={onChange}>
        <Tile
          testID="fill-CLEAR"
          icon="backspace"
          label="Clear"
          hue="neutral"
          height={statusButtonHeight}
          selected={mode === 'CLEAR'}
          onPress={() => onChange('CLEAR')}
        />
      </StatusButtons>
      <Caption growth="large">
        Pick a mode, then tap days, drag across them, or tap a weekday name.
      </Caption>
    </Card>
  );
}
