/** A generous average for Greek letters in the bold faces. */
const CHARACTER_WIDTH_EM = 0.64;
/** The part of each line that wrapped words fill. */
const LINE_FILL_FRACTION = 0.8;
const MIN_FONT_SIZE = 20;
export const LINE_HEIGHT_EM = 1.2;

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/**
 * Estimates the largest size at which `text` fits the box with no word broken. `adjustsFontSizeToFit` shrinks
 * text only until its lines fit, and breaks a long word to get there.
 */
export function getFittingFontSize(text: string, { width, height, maxFontSize }: TextBox): number {
  const longestWordLength = Math.max(...text.split(/\s+/).map(word => word.length));
  const sizeByWidth = width / (longestWordLength * CHARACTER_WIDTH_EM);
  const sizeByArea = Math.sqrt(
    (width * height * LINE_FILL_FRACTION) / (text.length * CHARACTER_WIDTH_EM * LINE_HEIGHT_EM),
  );
  return Math.max(Math.floor(Math.min(maxFontSize, sizeByWidth, sizeByArea)), MIN_FONT_SIZE);
}
