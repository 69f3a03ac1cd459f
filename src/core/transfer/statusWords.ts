// As files spell statuses, whatever the screens call them.
import { STATUSES } from '../../constants/statuses';
import type { Status } from '../../types/model';
import { fold } from '../searchText';

const OWN_WORDS: Record<Status, RegExp> = {
  WFH: /^(wfh|work from home)$/,
  WFO: /^(wfo|work from office)$/,
  LEAVE: /^leave$/,
  OTHER: /^other$/,
};

/** In this order, so that "Out of office" and "Home office" are not the office. */
const LIKELY_WORDS: [Status, RegExp][] = [
  [
    'LEAVE',
    /\b(leave|pto|vacation|holidays?|sick|ooo|out of office|(day|time) off|urlaub|krank)\b|^(off|al)$/,
  ],
  ['WFH', /\b(wfh|home(office)?|remote(ly)?|tele(work|travail))\b/],
  ['OTHER', /\b(other|travel|trip|client|conference|training|off.?site)\b/],
  ['WFO', /\b(wfo|office|on.?site|in.person|hq|buro|bureau)\b/],
];

const LONGEST_WORD = 40;

export const keyOfWord = (word: string) => word.trim().toLowerCase().replace(/\s+/g, ' ');

export function readStatusWord(word: string): Status | undefined {
  const key = word.length > LONGEST_WORD ? '' : keyOfWord(word);
  return STATUSES.find((status) => OWN_WORDS[status].test(key));
}

/** Only ever offered: a word that is not ours is skipped until the user agrees. */
export function suggestStatus(word: string): Status | undefined {
  const plain = word.length > LONGEST_WORD ? '' : fold(word.normalize('NFKC'));
  return /\b(no|not|non)\b/.test(plain)
    ? undefined
    : LIKELY_WORDS.find(([, words]) => words.test(plain))?.[0];
}

/** True for a tick, false for its absence, and undefined for anything else. */
export function readTick(cell: string): boolean | undefined {
  if (/^(x|1|y|yes|true|ja|[✓✔☑✅]\uFE0F?)$/iu.test(cell)) return true;
  return /^(|0|n|no|false|nein|-|☐)$/i.test(cell) ? false : undefined;
}
