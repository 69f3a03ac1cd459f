import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem } from '../../components/basics/Emblem';
import { Text } from '../../components/basics/Text';
import { Donut } from '../../components/charts/Donut';
import { Card } from '../../components/layout/Card';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';
import { ReminderTimeRow } from '../shared/ReminderTimeRow';
import { ReminderPicture } from './ReminderPicture';

const SummaryPicture = ({ size }: { size: number }) => (
  <Donut size={size * 0.92} counts={{ WFH: 7, WFO: 11, LEAVE: 2, OTHER: 1 }} />
);

export const PAGES = [
  {
    Picture: Emblem,
    kicker: 'Welcome to Dayperch',
    title: 'Where did you work today?',
    text: 'From home (WFH), from the office (WFO), on leave or somewhere else. One tap logs it, and it stays on this phone.',
  },
  {
    Picture: SummaryPicture,
    kicker: 'Your summary',
    title: 'See how your days add up',
    text: 'Totals for a week, a month, a year or any dates you pick. Set an office target to see how many days you still need.',
  },
  {
    Picture: ReminderPicture,
    kicker: 'Never miss a day',
    title: 'Turn on daily reminder?',
    text: 'It comes only on workdays that you have not marked.',
    control: <ReminderTimeRow />,
  },
];

export const OnboardingPage = memo(function OnboardingPage({ index }: { index: number }) {
  const { compact } = useLayout();
  const page = PAGES[index];
  if (!page) return null;
  const { Picture, kicker, title, text, control } = page;
  return (
    <Card washed style={[styles.card, compact ? styles.compact : styles.roomy]}>
      <View aria-hidden style={styles.picture}>
        <Picture size={compact ? 156 : 250} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" tone="accent" centered>
          {kicker}
        </Text>
        <Text role="heading" variant={compact ? 'title' : 'display'} centered style={styles.title}>
          {title}
        </Text>
        <Text tone="muted" centered>
          {text}
        </Text>
      </View>
      {control}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { margin: SPACE.lg },
  compact: { minHeight: 380 },
  roomy: { minHeight: 570, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl, gap: SPACE.xl },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  words: { gap: SPACE.sm },
  title: { alignSelf: 'center', maxWidth: 256 },
});
