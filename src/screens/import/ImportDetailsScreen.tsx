import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { CardList, CardSlice } from '../../components/layout/CardList';
import { Row } from '../../components/layout/Row';
import { STATUS_INFO } from '../../constants/statuses';
import { withEllipsis } from '../../core/notes';
import { describeConflict } from '../../core/transfer/importPlan';
import { rowName } from '../../core/transfer/rowCollector';
import { counted, formatDate } from '../../core/wording';
import type { StackRoutes } from '../../types/routes';
import type { ImportDetails } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';

type Item = ImportDetails['conflicts' | 'skipped' | 'headings'][number];

const kindOf = (item?: Item) =>
  item && ('reason' in item ? 'skipped' : 'text' in item ? 'heading' : 'conflict');

export function ImportDetailsScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'ImportDetails'>) {
  const { format, conflicts, headings, skipped, skippedCount } = route.params;
  const items = [...skipped, ...conflicts, ...headings];
  const titles = {
    skipped:
      counted(skippedCount, 'skipped row') +
      (skipped.length < skippedCount ? ` (${skipped.length} listed)` : ''),
    conflict: counted(conflicts.length, 'conflict'),
    heading: counted(headings.length, 'heading'),
  };

  function renderItem({ item, index }: { item: Item; index: number }) {
    const kind = kindOf(item);
    const first = kind !== kindOf(items[index - 1]);
    return (
      <CardSlice
        first={first}
        last={kind !== kindOf(items[index + 1])}
        title={first && kind && titles[kind]}
      >
        <View style={styles.item}>
          {'line' in item ? (
            <Row
              icon={'reason' in item ? 'remove-circle' : 'text'}
              hue="neutral"
              title={rowName(format, item.line)}
              caption={'reason' in item ? item.reason : withEllipsis(item.text, 80)}
            />
          ) : (
            <Row
              icon={STATUS_INFO[item.after.status].icon}
              hue={item.after.status}
              title={formatDate(item.after.date)}
              caption={describeConflict(item)}
            />
          )}
        </View>
      </CardSlice>
    );
  }

  return (
    <ModalScreen
      title="Import details"
      list={<CardList tabIndex={0} data={items} renderItem={renderItem} />}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: 6 } });
