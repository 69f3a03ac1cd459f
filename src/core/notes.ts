import { MAX_NOTE_LENGTH } from '../constants/limits';

const JOINER = '\u200D';
/** Accents, joiners, skin tones and flag tags belong to the character before them. */
const CONTINUATION = /^[\p{M}\u200D\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/u;
const FLAG_HALF = /^[\u{1F1E6}-\u{1F1FF}]$/u;

/** A note of spaces is no note, and a line break is stored one way. */
export const cleanNote = (text = '') => (text.trim() ? text.replace(/\r\n?/g, '\n') : undefined);

/** For a note that was typed without seeing the day's own: neither is lost. */
export const joinNotes = (unseen?: string, typed?: string) =>
  [...new Set([unseen, typed].filter(Boolean))].join('\n');

/** Cuts a note to the limit between two visible characters. Hermes has no Intl.Segmenter. */
export function shortenNote(note: string, limit = MAX_NOTE_LENGTH): string {
  if (note.length <= limit) return note;
  let whole = '';
  let character = '';
  for (const point of note) {
    const continues =
      CONTINUATION.test(point) ||
      character.endsWith(JOINER) ||
      (FLAG_HALF.test(character) && FLAG_HALF.test(point));
    if (!continues) {
      whole += character;
      character = '';
    }
    character += point;
    if (whole.length + character.length > limit) break;
  }
  return whole;
}

export const withEllipsis = (text: string, limit: number) =>
  text.length > limit ? `${shortenNote(text, limit)}…` : text;
