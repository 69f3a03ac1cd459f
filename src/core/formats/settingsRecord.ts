// The stored settings: their defaults, and which values each field may hold.
import {
  MAX_ALLOWANCES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RANGE_DAYS,
  MOST_TARGET_DAYS,
  ROLLING_WEEKS,
} from '../../constants/limits';
import { STATUSES } from '../../constants/statuses';
import { ACCENTS, SWATCHES } from '../../theme/palette';
import type { Allowance, DateRange, OfficeTarget, Settings } from '../../types/model';
import { isRealDate } from '../dates';
import { isStatus } from '../entries';
import { isObject, isSameJson, type Fields } from '../json';
import { rangeError } from '../periods';
import {
  isBoolean,
  isDate,
  listOf,
  oneOf,
  optional,
  orNull,
  shape,
  textLike,
  textUpTo,
  wholeNumber,
  type Check,
} from './checks';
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

function areStatusColors(value: unknown): boolean {
  if (!isObject(value) || Object.keys(value).length !== STATUSES.length) return false;
  const colors = STATUSES.map((status) => value[status])
    .filter((color) => typeof color === 'string')
    .filter((color) => /^#[\da-f]{6}$/i.test(color));
  return new Set(colors.map((color) => color.toUpperCase())).size === STATUSES.length;
}

const areWorkdays: Check = (value) =>
  Array.isArray(value) &&
  value.length > 0 &&
  new Set(value).size === value.length &&
  value.every(wholeNumber(0, 6));

const hasTargetShape = shape({
  unit: oneOf('days', 'percent'),
  window: oneOf(...Object.keys(MOST_TARGET_DAYS)),
  carryOver: optional(isBoolean),
  daysOff: optional(oneOf('lower', 'office', 'ignore')),
  otherIsOffice: optional(isBoolean),
  start: optional(isDate),
  firstDayOfWeek: optional(oneOf(0, 1)),
});

function isTarget(value: unknown): boolean {
  if (!hasTargetShape(value)) return false;
  const { amount, unit, window, weeks = 0, best = weeks } = value as OfficeTarget;
  return (
    wholeNumber(1, unit === 'percent' ? 100 : MOST_TARGET_DAYS[window])(amount) &&
    (window !== 'rolling' ||
      (wholeNumber(ROLLING_WEEKS.least, ROLLING_WEEKS.most)(weeks) && wholeNumber(1, weeks)(best)))
  );
}

export const ALLOWANCE_CHECKS = {
  name: (name) => textUpTo(MAX_NAME_LENGTH)(name) && name !== '',
  statuses: (statuses) =>
    Array.isArray(statuses) && statuses.length > 0 && statuses.every(isStatus),
  days: wholeNumber(0, MAX_RANGE_DAYS),
  renews: (day) => typeof day === 'string' && isRealDate(`2000-${day}`),
} satisfies Record<keyof Allowance, Check>;

const isRegion = textLike(/^[A-Z]{2}(-.{1,24})?$/);

const earlierValues = (isValue: Check) =>
  optional(listOf(shape({ until: isDate, value: isValue })));

const IS_VALID: Record<keyof Settings, Check> = {
  themeMode: oneOf('system', 'light', 'dark'),
  accent: oneOf(...ACCENTS.map(({ light }) => light)),
  statusColors: areStatusColors,
  firstDayOfWeek: oneOf(0, 1),
  workdays: areWorkdays,
  reminderEnabled: isBoolean,
  reminderTime: textLike(/^([01]\d|2[0-3]):[0-5]\d$/),
  reminderWeekdaysOnly: isBoolean,
  hapticsEnabled: isBoolean,
  officeTarget: isTarget,
  targetOffered: isBoolean,
  holidayRegion: isRegion,
  holidaysOff: listOf(shape({ name: textUpTo(MAX_NOTE_LENGTH), date: optional(isDate) })),
  ownHolidays: listOf(
    shape({ date: isDate, name: textUpTo(MAX_NAME_LENGTH), everyYear: isBoolean }),
  ),
  earlier: shape({
    workdays: earlierValues(areWorkdays),
    officeTarget: earlierValues(orNull(isTarget)),
    holidayRegion: earlierValues(orNull(isRegion)),
  }),
  usualWeek: (week) =>
    isObject(week) &&
    Object.entries(week).every(([day, status]) => /^[0-6]$/.test(day) && isStatus(status)),
  allowances: listOf(shape(ALLOWANCE_CHECKS), MAX_ALLOWANCES),
  ownerName: textUpTo(MAX_NAME_LENGTH),
  customRange: (range) =>
    shape({ start: isDate, end: isDate })(range) && !rangeError(range as DateRange),
  autoBackup: shape({
    enabled: isBoolean,
    folder: textLike(/./),
    files: listOf(shape({ id: textLike(/./), date: isDate, days: wholeNumber(0, Infinity) })),
    failed: optional(isBoolean),
  }),
  lastShared: isDate,
  backupAdvice: (value) => value === 'off' || isDate(value),
  onboardingDone: isBoolean,
  schemaVersion: oneOf(SCHEMA_VERSION),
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

/** A reminder needs this phone's permission, and the others belong to this install. */
const NEVER_IMPORTED: readonly string[] = [
  'reminderEnabled',
  'autoBackup',
  'lastShared',
  'onboardingDone',
  'schemaVersion',
] satisfies (keyof Settings)[];

/** What a backup's settings would change. An optional one that it lacks was off, and is turned off. */
export function portableSettings(source: unknown, version: number): Partial<Settings> | undefined {
  if (!isObject(source)) return undefined;
  const valid: Fields = readSettings(source, version).valid;
  const fields = Object.keys(IS_VALID).filter((field) => !NEVER_IMPORTED.includes(field));
  if (!fields.some((field) => field in valid)) return undefined;
  const wasOff = (field: string) => !(field in DEFAULT_SETTINGS) && source[field] === undefined;
  return Object.fromEntries(
    fields.filter((field) => field in valid || wasOff(field)).map((field) => [field, valid[field]]),
  );
}

/** Where this phone keeps its backups is no one else's business. */
export const forExport = ({ autoBackup, lastShared, ...settings }: Settings): Settings => settings;
