import { getFittingFontSize } from './getFittingFontSize';

const BOX = { width: 288, height: 150, maxFontSize: 60 };

it('gives a short name the maximum size', () => {
  expect(getFittingFontSize('Αυλή', BOX)).toBe(60);
});

it('shrinks one long word more than the same letters in two words', () => {
  expect(getFittingFontSize('Μεζεδοπωλείο', BOX)).toBeLessThan(getFittingFontSize('Μεζεδο πωλείο', BOX));
});

it('keeps a very long address legible', () => {
  expect(getFittingFontSize('Οδός '.repeat(60), BOX)).toBe(20);
});
