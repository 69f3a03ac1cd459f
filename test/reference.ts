// What the app should hold, written as plainly as possible. A day is "status note".

export const plainDays = (entries) =>
  Object.fromEntries(entries.map(({ date, status, note = '' }) => [date, `${status} ${note}`]));

export const partsOf = (day = ' ') => day.split(' ');

const part = (days, isIn) =>
  Object.fromEntries(Object.entries(days).filter(([date]) => isIn(date)));

export const areSame = (a, b) => Object.keys({ ...a, ...b }).every((date) => a[date] === b[date]);

/** Days that were set without seeing the stored ones win, and both notes are kept. */
export function join(stored, set) {
  const days = { ...stored };
  for (const [date, day] of Object.entries(set)) {
    const [status, note] = partsOf(day);
    const notes = new Set([partsOf(stored[date])[1], note]);
    days[date] = `${status} ${[...notes].filter(Boolean).join('\n')}`;
  }
  return days;
}

const ANYTHING = Symbol();

export function createReference(dates) {
  let seen = {};
  /** Stored days in months that have not been read. */
  let hidden = {};
  /** What Undo or Redo would bring back. */
  let other = {};
  /** For each date, what a restart may find, oldest first. */
  const allowed = Object.fromEntries(dates.map((date) => [date, [undefined]]));
  const all = () => join(hidden, seen);

  function set(next) {
    if (areSame(next, seen)) return;
    [other, seen] = [seen, next];
    allow(all());
  }

  function allow(days) {
    for (const date of dates) allowed[date].push(days === ANYTHING ? days : days[date]);
  }

  return {
    all,
    set,
    seen: () => seen,
    swap: () => set(other),
    allow,
    allowAnything: () => allow(ANYTHING),

    replace(days) {
      [seen, hidden] = [days, {}];
      allow(days);
    },

    /** With no banner up and nothing under way, all that was entered counts as saved. */
    countAsSaved() {
      const days = all();
      for (const date of dates) allowed[date] = [days[date]];
    },

    /** A day that has once reached storage never goes back to an older state. */
    expectDurable(days) {
      for (const date of dates) {
        const at = allowed[date].findIndex((day) => day === ANYTHING || day === days[date]);
        if (at < 0) expect({ [date]: [days[date]] }).toEqual({ [date]: allowed[date] });
        allowed[date].splice(0, at);
      }
    },

    restart({ stored, waiting }) {
      [seen, hidden, other] = [waiting, stored, waiting];
      this.countAsSaved();
    },

    reveal(isRead) {
      seen = join(part(hidden, isRead), seen);
      other = join(part(hidden, isRead), other);
      hidden = part(hidden, (date) => !isRead(date));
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
