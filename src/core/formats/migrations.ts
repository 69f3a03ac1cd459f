import { isObject, type Fields } from '../json';

interface Migration {
  settings?(fields: Fields): Fields;
  /** A month's record names no version, so this must leave an entry that is up to date as it is. */
  entry?(fields: Fields): Fields;
}

/** Stored records, exports and backups all pass through these. The first step makes version 2. */
const MIGRATIONS: readonly Migration[] = [
  {
    settings(fields) {
      const { officeTarget: old } = fields;
      if (!isObject(old) || old.value === undefined) return fields;
      const kind =
        old.unit === 'daysPerWeek'
          ? { unit: 'days', window: 'week' }
          : { unit: old.unit, window: 'month' };
      return { ...fields, officeTarget: { amount: old.value, ...kind } };
    },
  },
];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Such data may hold what this release cannot keep, so it is neither imported nor written over. */
export const isNewerFormat = (version: unknown) =>
  typeof version === 'number' && version > SCHEMA_VERSION;

/** Brings settings or an entry up to today's format. Without a version, they are of the first. */
export function migrate(kind: keyof Migration, fields: Fields, version?: unknown): Fields {
  const done = typeof version === 'number' ? Math.max(0, version - 1) : 0;
  return MIGRATIONS.slice(done).reduce((older, step) => step[kind]?.(older) ?? older, fields);
}
