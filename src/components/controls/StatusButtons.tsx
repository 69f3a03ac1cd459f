import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { spokenStatus } from '../../core/wording';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';
import type { FillMode, Status } from '../../types/model';
import { Tile } from './Tile';

interface Props {
  /** Starts each button's testID, as in `today-WFO`. */
  name: string;
  onPress(status: Status): void;
}

interface RowProps extends PropsWithChildren<Props> {
  value: FillMode | undefined;
  usual?: Status;
}

export function StatusButtons({ value, usual, children, ...rest }: RowProps) {
  return (
    <View style={styles.row}>
      {STATUSES.map((status) => (
        <StatusButton
          key={status}
          status={status}
          selected={status === value}
          usual={status === usual}
          {...rest}
        />
      ))}
      {children}
    </View>
  );
}

const StatusButton = memo(function StatusButton(
  props: Props & { status: Status; selected: boolean; usual: boolean },
) {
  const { name, status, selected, usual, onPress } = props;
  const { statusButtonHeight } = useLayout();
  return (
    <Tile
      testID={`${name}-${status}`}
      icon={STATUS_INFO[status].icon}
      label={STATUS_INFO[status].label}
      spokenLabel={spokenStatus(status) + (usual ? ', as usual' : '')}
      suggested={usual}
      hue={status}
      height={statusButtonHeight}
      selected={selected}
      onPress={() => onPress(status)}
    />
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.sm } });
