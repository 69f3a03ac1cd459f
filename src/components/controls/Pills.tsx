import { StyleSheet, View } from 'react-native';
import { PillButton } from './PillButton';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  isChosen(value: Value): boolean;
  onChoose(value: Value): void;
}

/** A set of choices that wraps onto as many lines as it needs. */
export function Pills<Value>({ label, options, isChosen, onChoose }: Props<Value>) {
  return (
    <View role="group" aria-label={label} style={styles.pills}>
      {options.map((option, index) => (
        <PillButton
          key={index}
          label={option.label}
          selected={isChosen(option.value)}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
