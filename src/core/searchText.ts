import { withEllipsis } from './notes';

/** Letters whose accent is not a separate mark, and the apostrophes that keyboards swap. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

/** Text as it is searched: without case or accents. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .replace(
      /[^ -~]/gu,
      (letter) => PLAIN[letter] ?? letter.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
    );

const BEFORE_MATCH = 24;
const EXCERPT = 70;

/** The part of a text around the first match, or its start, on one line. */
export function excerpt(text: string, search: string) {
  const letters = [...text];
  const wanted = fold(search.trim());
  // Folding can change a letter's length, so each folded unit remembers its letter.
  const sources = letters.flatMap((letter, index) =>
    Array<number>(fold(letter).length).fill(index),
  );
  const at = wanted ? letters.map(fold).join('').indexOf(wanted) : -1;
  const [start, end] =
    at < 0 ? [0, 0] : [sources[at] ?? 0, sources[at + wanted.length] ?? letters.length];
  const part = (from: number, to?: number) => letters.slice(from, to).join('').replace(/\s+/g, ' ');
  return {
    before: start > BEFORE_MATCH ? `…${part(start - BEFORE_MATCH, start)}` : part(0, start),
    match: part(start, end),
    after: withEllipsis(part(end), EXCERPT - Math.min(start, BEFORE_MATCH)),
  };
}
