import { cleanNote, shortenNote } from './notes';

test('a note of spaces is no note', () => {
  expect([cleanNote(' \n\t'), cleanNote(' a\r\nb ')]).toEqual([undefined, ' a\nb ']);
});

test.each(['😀', '👩‍👩‍👧', '👍🏽', '🇦🇺', 'e\u0301', '❤️'])('shortening never splits %s', (character) => {
  for (let room = 0; room <= character.length; room++) {
    const start = 'a'.repeat(500 - room);
    expect(shortenNote(start + character + character)).toBe(
      room === character.length ? start + character : start,
    );
  }
});
