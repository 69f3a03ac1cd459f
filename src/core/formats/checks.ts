// Small checks of a stored value's shape, from which the settings' are built.
import { MAX_LIST_LENGTH } from '../../constants/limits';
import { isRealDate, isSupportedDate } from '../dates';
import { isObject } from '../json';

export type Check = (value: unknown) => boolean;

export const isBoolean: Check = (value) => typeof value === 'boolean';

export const isDate: Check = (value) => isRealDate(value) && isSupportedDate(value);

export const oneOf =
  (...values: readonly unknown[]): Check =>
  (value) =>
    values.includes(value);

export const wholeNumber =
  (min: number, max: number): Check =>
  (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;

export const textLike =
  (pattern: RegExp): Check =>
  (value) =>
    typeof value === 'string' && pattern.test(value);

export const textUpTo =
  (length: number): Check =>
  (value) =>
    typeof value === 'string' && value.length <= length;

export const optional =
  (check: Check): Check =>
  (value) =>
    value === undefined || check(value);

export const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);

export const listOf =
  (check: Check, most = MAX_LIST_LENGTH): Check =>
  (value) =>
    Array.isArray(value) && value.length <= most && value.every(check);

export const shape =
  (fields: Record<string, Check>): Check =>
  (value) =>
    isObject(value) && Object.entries(fields).every(([field, check]) => check(value[field]));
