import { StyleSheet, View } from 'react-native';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { SIZE } from '../../theme/scales';
import type { Status } from '../../types/model';
import { IconCircle } from '../basics/IconCircle';
import { Tappable } from './Tappable';

interface Props {
  /** Starts each button's testID, as in `missed-WFO`. */
  name: string;
  labelOf(words: string): string;
  /** Given where the buttons are a choice, and not four actions. */
  isChosen?(status: Status): boolean;
  onPress(status: Status): void;
}

/** The four statuses as small round buttons. */
export function StatusDots({ name, labelOf, isChosen, onPress }: Props) {
  return (
    <View style={styles.row}>
      {STATUSES.map((status) => (
        <Tappable
          key={status}
          testID={`${name}-${status}`}
          aria-label={labelOf(STATUS_INFO[status].words)}
          selected={isChosen?.(status)}
          onPress={() => onPress(status)}
          style={styles.button}
        >
          <IconCircle icon={STATUS_INFO[status].icon} hue={status} filled={isChosen?.(status)} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
});
