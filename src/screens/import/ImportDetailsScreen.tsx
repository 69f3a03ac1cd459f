import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SectionList, StyleSheet } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { STATUS_INFO } from '../../constants/statuses';
import { quoted, rowName } from '../../core/transfer/rowCollector';
import { counted, formatDate } from '../../core/wording';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';
import type { DayEntry } from '../../types/model';
import type { StackRoutes } from '../../types/routes';
import type { Conflict, SkippedRow } from '../../types/transfer';
import { ModalScreen } from '../shared/ModalScreen';

const brief = ({ status, note }: DayEntry) =>
  STATUS_INFO[status].label + (note ? ` ${quoted(note)}` : '');

export function ImportDetailsScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'ImportDetails'>) {
  const { format, conflicts, skipped, skippedCount } = route.params;
  const { width, insets } = useLayout();
  const cut = skipped.length < skippedCount ? ` (${skipped.length} listed)` : '';
  const sections: { title: string; data: (Conflict | SkippedRow)[] }[] = [
    { title: counted(skippedCount, 'skipped row') + cut, data: skipped },
    { title: counted(conflicts.length, 'conflict'), data: conflicts },
  ];

  return (
    <ModalScreen
      title="Import details"
      list={
        <SectionList
          tabIndex={0}
          sections={sections.filter(({ data }) => data.length > 0)}
          stickySectionHeadersEnabled={false}
          windowSize={5}
          contentContainerStyle={[styles.content, { width, paddingBottom: insets.bottom }]}
          renderSectionHeader={({ section }) => (
            <Text role="heading" variant="cardTitle" style={styles.header}>
              {section.title}
            </Text>
          )}
          renderItem={({ item }) => (
            <Card dense style={styles.item}>
              {'line' in item ? (
                <Row
                  icon="remove-circle"
                  hue="neutral"
                  title={rowName(format, item.line)}
                  caption={item.reason}
                />
              ) : (
                <Row
                  icon={STATUS_INFO[item.after.status].icon}
                  hue={item.after.status}
                  title={formatDate(item.after.date)}
                  caption={`${brief(item.before)} becomes ${brief(item.after)}`}
                />
              )}
            </Card>
          )}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center' },
  header: { marginVertical: SPACE.sm },
  item: { marginBottom: SPACE.sm },
});
