export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2099;
export const FIRST_DATE = `${FIRST_YEAR}-01-01`;
export const LAST_DATE = `${LAST_YEAR}-12-31`;

export const MAX_NOTE_LENGTH = 500;
export const MAX_RANGE_DAYS = 366;
export const UNDO_MS = 5000;
/** With a screen reader, the message has to be heard and the button found. */
export const SPOKEN_UNDO_MS = 20_000;
/** Two taps this close together are one. */
export const DOUBLE_TAP_MS = 300;
export const MISSED_DAY_WINDOW = 7;
export const USUAL_DAYS_WINDOW = 31;
export const ROLLING_WEEKS = { least: 2, most: 26 };
/** The most office days that a target can ask of each window. */
export const MOST_TARGET_DAYS = { week: 7, rolling: 7, month: 31, quarter: 92 };
export const MAX_NAME_LENGTH = 60;
export const MAX_ALLOWANCES = 8;
/** Of any other list in the settings. */
export const MAX_LIST_LENGTH = 2000;

export const MEGABYTE = 1024 * 1024;
export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
/**
 * How large each source may make the stored log; Android's store holds 6 MB in all. The largest
 * CSV leaves room to go on marking, and whatever was marked can come back from its backup.
 */
export const MAX_LOG_BYTES = { csv: 4 * MEGABYTE, marking: 4.5 * MEGABYTE, json: 5 * MEGABYTE };
export const BACKUPS_KEPT = 5;
