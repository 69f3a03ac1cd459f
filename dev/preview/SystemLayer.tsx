import { useStore } from 'zustand';
import { STATUS_INFO } from '../../src/constants/statuses';
import { REMINDER_STATUSES } from '../../src/core/reminderPlan';
import { respond, tray } from '../standIns/notifier';
import { styles } from './styles';

/** What a phone would draw over the app: its permission prompt, and a delivered reminder. */
export function SystemLayer() {
  const { answerPrompt, delivered } = useStore(tray);

  if (answerPrompt) {
    return (
      <div style={styles.scrim}>
        <div
          role="alertdialog"
          aria-label="Notification permission"
          style={{ ...styles.card, width: 250 }}
        >
          <strong>Allow Dayperch to send you notifications?</strong>
          <div style={styles.buttons}>
            <button style={styles.button} onClick={() => answerPrompt(false)}>
              {"Don't allow"}
            </button>
            <button autoFocus style={styles.button} onClick={() => answerPrompt(true)}>
              Allow
            </button>
          </div>
        </div>
      </div>
    );
  }

  if (!delivered) return null;
  return (
    <section aria-label="Notification" style={{ ...styles.card, ...styles.notification }}>
      <strong>Dayperch</strong>
      <button style={styles.plainButton} onClick={() => respond(delivered.day)}>
        {delivered.text}
      </button>
      <div style={styles.buttons}>
        {REMINDER_STATUSES.map((status) => (
          <button key={status} style={styles.button} onClick={() => respond(delivered.day, status)}>
            {STATUS_INFO[status].label}
          </button>
        ))}
        <button style={styles.plainButton} onClick={() => tray.setState({ delivered: null })}>
          Clear
        </button>
      </div>
    </section>
  );
}
