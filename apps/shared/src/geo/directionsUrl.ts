import type { Coordinates } from './coordinates';

/** `encodeURIComponent` leaves these characters, and a parenthesis would end the label of a `geo:` URI. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** On Android, a `geo:` URI opens whichever map app the diner uses, including offline ones. */
export function buildDirectionsUrl(
  target: 'ios' | 'android' | 'web',
  destination: Coordinates,
  label: string,
): string {
  const position = `${destination.lat},${destination.lng}`;
  switch (target) {
    case 'ios':
      return `https://maps.apple.com/?daddr=${position}&q=${encodeLabel(label)}`;
    case 'android':
      return `geo:${position}?q=${position}(${encodeLabel(label)})`;
    case 'web':
      return `https://www.google.com/maps/dir/?api=1&destination=${position}`;
  }
}
