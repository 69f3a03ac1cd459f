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
