import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { LinkRow, SwitchRow } from '../../components/layout/Row';
import { toTimeKey } from '../../core/dates';
import { formatRelativeDay, formatTime } from '../../core/wording';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { ReminderTimeRow } from '../shared/ReminderTimeRow';

export function ReminderCard() {
  const { updateSettings, enableReminder, sendTestReminder, retryScheduling } = useActions();
  const uses24Hours = useServices().device.uses24Hours();
  const { run, failure } = useTask();
  const settings = useAppState((state) => state.settings);
  const schedulingFailed = useAppState((state) => state.schedulingFailed);
  const next = useAppState(({ scheduled, minute, today }) => {
    const first = scheduled.find(({ at }) => at.getTime() > minute);
    return (
      first &&
      `Next: ${formatRelativeDay(first.day, today)} at ${formatTime(toTimeKey(first.at), uses24Hours)}`
    );
  });

  return (
    <Card title="Reminder">
      <SwitchRow
        testID="reminder-switch"
        icon="notifications"
        hue="amber"
        title="Daily reminder"
        caption={next ?? 'Only on days you have not marked'}
        value={settings.reminderEnabled}
        onChange={(on) => (on ? run(enableReminder) : updateSettings({ reminderEnabled: false }))}
      />
      {schedulingFailed && (
        <Banner
          title="Couldn't schedule every reminder"
          actions={[{ label: 'Try again', onPress: retryScheduling }]}
        />
      )}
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
