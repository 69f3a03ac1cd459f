import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { LinkRow, SwitchRow } from '../../components/layout/Row';
import { planReminders } from '../../core/reminderPlan';
import { formatRelativeDay, formatTime } from '../../core/wording';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useTabDaySource } from '../../hooks/useDaySource';
import { useTask } from '../../hooks/useTask';
import { ReminderTimeRow } from '../shared/ReminderTimeRow';

export function ReminderCard() {
  const { updateSettings, enableReminder, sendTestReminder } = useActions();
  const { device } = useServices();
  const { run, failure } = useTask();
  const source = useTabDaySource();
  const { settings, today } = source;
  const minute = useAppState((state) => state.minute);
  const [next] = planReminders(source, new Date(minute));
  const time = formatTime(settings.reminderTime, device.uses24Hours());

  return (
    <Card title="Reminder">
      <SwitchRow
        testID="reminder-switch"
        icon="notifications"
        hue="amber"
        title="Daily reminder"
        caption={
          next
            ? `Next: ${formatRelativeDay(next.day, today)} at ${time}`
            : 'Only on days you have not marked'
        }
        value={settings.reminderEnabled}
        onChange={(on) => (on ? run(enableReminder) : updateSettings({ reminderEnabled: false }))}
      />
      <ReminderTimeRow />
      <SwitchRow
        icon="briefcase"
        hue="sky"
        title="Weekdays only"
        caption="Skip holidays and days off"
        value={settings.reminderWeekdaysOnly}
        onChange={(reminderWeekdaysOnly) => updateSettings({ reminderWeekdaysOnly })}
      />
      {settings.reminderEnabled && (
        <LinkRow
          icon="paper-plane"
          hue="neutral"
          title="Send a test reminder"
          onPress={() => run(sendTestReminder)}
        />
      )}
      {failure && <Banner {...failure} />}
    </Card>
  );
}
