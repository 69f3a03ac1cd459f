// What the app should hold, written as plainly as possible. A day is [status, note].

export const plainDays = (entries) =>
  Object.fromEntries(entries.map(({ date, status, note = '' }) => [date, [status, note]]));

/** Days that were set without seeing the stored ones win, and both notes are kept. */
function join(stored, set) {
  const days = { ...stored };
  for (const [date, [status, note]] of Object.entries(set)) {
    days[date] = [status, [...new Set([stored[date]?.[1], note])].filter(Boolean).join('\n')];
  }
  return days;
}

export function createReference() {
  let seen = {};
  /** Stored days in months that have not been read. */
  let hidden = {};
  let undo = null;
  let versions = [{}];

  function change(edit) {
    const next = { ...seen };
    edit(next);
    if (JSON.stringify(next) !== JSON.stringify(seen))
      undo = { days: seen, until: Date.now() + 5000 };
    seen = next;
  }

  const markDays = (dates, status) =>
    change((days) => dates.forEach((date) => (days[date] = [status, days[date]?.[1] ?? ''])));

  return {
    seen: () => seen,
    markDays,
    saveDay: (date, status, note) => change((days) => (days[date] = [status, note])),

    toggleDay(date, status) {
      if (seen[date]?.[0] !== status) markDays([date], status);
      else if (!seen[date][1]) change((days) => delete days[date]);
    },

    undo() {
      if (undo && Date.now() < undo.until) seen = undo.days;
      undo = null;
    },

    importRows(rows, mode) {
      seen = {
        ...(mode === 'merge' && seen),
        ...Object.fromEntries(rows.map(([date, ...day]) => [date, day])),
      };
      undo = null;
    },

    restart(stored) {
      const possible = [...versions, join(hidden, seen)];
      for (const date of Object.keys(Object.assign({}, stored, ...possible))) {
        expect(possible.map((version) => version[date])).toContainEqual(stored[date]);
      }
      [seen, hidden, undo, versions] = [{}, stored, null, [stored]];
    },

    reveal(isRead) {
      const part = (read) =>
        Object.fromEntries(Object.entries(hidden).filter(([date]) => isRead(date) === read));
      seen = join(part(true), seen);
      if (undo) undo.days = join(part(true), undo.days);
      hidden = part(false);
    },

    /** Every state since the last one that the app showed as saved. */
    versionsSinceSave(savedNow) {
      versions = [...(savedNow ? [] : versions), join(hidden, seen)];
      return versions;
    },
  };
}

/** 18:00 on the next 14 unmarked days from Monday to Friday. */
export function expectedReminders(days) {
  const now = new Date();
  const moments = [];
  for (let ahead = 0; moments.length < 14; ahead++) {
    const parts = [now.getFullYear(), now.getMonth(), now.getDate() + ahead, 18];
    const at = new Date(...parts);
    const date = new Date(Date.UTC(...parts)).toISOString().slice(0, 10);
    if (at > now && at.getDay() % 6 !== 0 && !days[date]) moments.push(at.getTime());
  }
  return moments;
}
