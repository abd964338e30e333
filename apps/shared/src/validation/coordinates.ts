import { isOnIsland, type Coordinates } from '../geo';
import { acceptValue, rejectValue, type ValueResult } from './results';
import { stripInvisibleCharacters } from './text';

const MAX_TEXT_LENGTH = 2000;
// One second of arc is 0.00028°, so further digits would be false precision.
const SEXAGESIMAL_DECIMAL_COUNT = 5;

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
const LINK_PATTERNS = [
  // In a Google Maps link, `!3d…!4d…` is the pin and `@…` only the centre of the view.
  new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(
    `(?:@|^geo:|[?&](?:q|ll|query|destination|coordinate)=)(${DECIMAL})(?:,|%2C)\\+?(${DECIMAL})`,
    'i',
  ),
];

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = `([-+]?${NUMBER})(?: ?[°º](?: ?(${NUMBER}) ?['’′](?: ?(${NUMBER}) ?(?:["”″]|['’′]{2}))?)?)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
// The Greek letters are the initials of north and east, as Greek map apps show them.
const ANGLE_PAIR = new RegExp(`^${ANGLE}(?: ?([NSΒ]))?${SEPARATOR}${ANGLE}(?: ?([EWΑ]))?$`, 'i');
const SINGLE_DECIMAL_COMMA_NUMBER = /^-?\d+,\d+$/;

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. The position may be off the island. */
export function parseCoordinates(text: string): ValueResult<Coordinates> {
  if (text.length > MAX_TEXT_LENGTH) return rejectValue('invalidCoordinates');

  const coordinatesText = stripInvisibleCharacters(text);
  const coordinates = readMapLink(coordinatesText) ?? readAnglePair(coordinatesText);
  if (!coordinates || !isOnEarth(coordinates)) return rejectValue('invalidCoordinates');
  return areCoordinatesSwapped(coordinates) ? rejectValue('swappedCoordinates') : acceptValue(coordinates);
}

export function isOnEarth({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function areCoordinatesSwapped({ lat, lng }: Coordinates): boolean {
  return isOnIsland({ lat: lng, lng: lat });
}

function readMapLink(text: string): Coordinates | undefined {
  const match = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : undefined;
}

function readAnglePair(text: string): Coordinates | undefined {
  const pairText = text
    .replace(/[()[\]]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const match = ANGLE_PAIR.exec(pairText);
  if (!match || SINGLE_DECIMAL_COMMA_NUMBER.test(pairText)) return undefined;
  return { lat: convertToDegrees(match.slice(1, 5)), lng: convertToDegrees(match.slice(5, 9)) };
}

/** Returns NaN when the minutes or the seconds are 60 or more. */
function convertToDegrees([degreesText = '', minutesText, secondsText, hemisphere = '']: string[]): number {
  const sign = degreesText.startsWith('-') || /[SW]/i.test(hemisphere) ? -1 : 1;
  const degrees = Math.abs(readDecimal(degreesText));
  if (minutesText === undefined) return sign * degrees;

  const minutes = readDecimal(minutesText);
  const seconds = readDecimal(secondsText ?? '0');
  if (minutes >= 60 || seconds >= 60) return NaN;
  return sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(SEXAGESIMAL_DECIMAL_COUNT));
}

function readDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}
