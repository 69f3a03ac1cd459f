import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { LinkRow, SwitchRow } from '../../components/layout/Row';
import { planReminders } from '../../core/reminderPlan';
import { formatRelativeDay, formatTime } from '../../core/wording';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useTabLog } from '../../hooks/useTabLog';
import { useTask } from '../../hooks/useTask';
import { ReminderTimeRow } from '../shared/ReminderTimeRow';

export function ReminderCard() {
  const { updateSettings, enableReminder, sendTestReminder } = useActions();
  const { device } = useServices();
  const { run, failure } = useTask();
  const settings = useAppState((state) => state.settings);
  const today = useAppState((state) => state.today);
  const minute = useAppState((state) => state.minute);
  const [next] = planReminders(useTabLog(), settings, new Date(minute));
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
        caption="Skip days outside your work week"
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
