// The stored settings: their defaults, and which values each field may hold.
import { STATUSES } from '../../constants/statuses';
import { ACCENTS, SWATCHES } from '../../theme/palette';
import type { Settings } from '../../types/model';
import { isObject, isSameJson, type Fields } from '../json';
import { migrate, SCHEMA_VERSION } from './migrations';

export const DEFAULT_SETTINGS: Settings = {
  themeMode: 'system',
  accent: ACCENTS[0].light,
  statusColors: {
    WFH: SWATCHES.Teal,
    WFO: SWATCHES.Blue,
    LEAVE: SWATCHES.Amber,
    OTHER: SWATCHES.Plum,
  },
  firstDayOfWeek: 1,
  workdays: [1, 2, 3, 4, 5],
  reminderEnabled: false,
  reminderTime: '18:00',
  reminderWeekdaysOnly: true,
  hapticsEnabled: true,
  onboardingDone: false,
  schemaVersion: SCHEMA_VERSION,
};

const isBoolean = (value: unknown) => typeof value === 'boolean';

const isWhole = (value: unknown, min: number, max: number) =>
  typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;

function areStatusColors(value: unknown): boolean {
  if (!isObject(value) || Object.keys(value).length !== STATUSES.length) return false;
  const colors = STATUSES.map((status) => value[status])
    .filter((color) => typeof color === 'string')
    .filter((color) => /^#[\da-f]{6}$/i.test(color));
  return new Set(colors.map((color) => color.toUpperCase())).size === STATUSES.length;
}

const IS_VALID: Record<keyof Settings, (value: unknown) => boolean> = {
  themeMode: (value) => value === 'system' || value === 'light' || value === 'dark',
  accent: (value) => ACCENTS.some(({ light }) => light === value),
  statusColors: areStatusColors,
  firstDayOfWeek: (value) => isWhole(value, 0, 1),
  workdays: (value) =>
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((day, index) => isWhole(day, 0, 6) && value.indexOf(day) === index),
  reminderEnabled: isBoolean,
  reminderTime: (value) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
  reminderWeekdaysOnly: isBoolean,
  hapticsEnabled: isBoolean,
  officeTarget: (target) =>
    isObject(target) &&
    ((target.unit === 'daysPerWeek' && isWhole(target.value, 1, 7)) ||
      (target.unit === 'percent' && isWhole(target.value, 1, 100))),
  onboardingDone: isBoolean,
  schemaVersion: (value) => value === SCHEMA_VERSION,
};

/** The fields that hold a valid value, so that one bad field costs no other. */
export function validSettings(source: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(IS_VALID)
      .filter(([field, isValid]) => isValid(source[field]))
      .map(([field]) => [field, source[field]]),
  );
}

/** Stored or exported settings in today's format. `foreign` holds the fields that it has no use for. */
export function readSettings(source: Fields, version = source.schemaVersion) {
  const fields = migrate('settings', source, version);
  return {
    valid: validSettings(fields),
    foreign: Object.fromEntries(Object.entries(fields).filter(([field]) => !(field in IS_VALID))),
  };
}

export const changedFromDefault = (settings: Settings): Partial<Settings> =>
  Object.fromEntries(
    Object.entries(settings).filter(
      ([field, value]) => !isSameJson(value, DEFAULT_SETTINGS[field as keyof Settings]),
    ),
  );
