import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '35.5161, 24.0181',
    '35.5161,24.0181',
    '35,5161, 24,0181',
    '35,5161,24,0181',
    '35,5161; 24,0181',
    '(35.5161 24.0181)',
    '35.5161° N, 24.0181° E',
    '35,5161° Β, 24,0181° Α',
    '\u200E35.5161\t24.0181\n',
    'geo:35.5161,24.0181',
    'https://www.google.com/maps/place/Chania/@35.5161,24.0181,17z',
    'https://www.google.com/maps/search/?api=1&query=35.5161%2C24.0181',
    'https://maps.apple.com/?ll=35.5161,24.0181&q=Taverna',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat: 35.5161, lng: 24.0181 } });
  });

  it.each(['35°30’58”N 24°01’05”E', `35°30'58.0"N 24°01'05.0"E`, '35° 30′ 58″, 24° 1′ 5″'])(
    'converts the minutes and seconds of %s',
    text => {
      expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat: 35.51611, lng: 24.01806 } });
    },
  );

  it('prefers the pin of a map link to the centre of its view', () => {
    const link = 'https://www.google.com/maps/place/X/@35.6,24.1,12z/data=!8m2!3d35.5161!4d24.0181';

    expect(parseCoordinates(link)).toEqual({ ok: true, value: { lat: 35.5161, lng: 24.0181 } });
  });

  it('rejects swapped values', () => {
    expect(parseCoordinates('24.0181, 35.5161')).toEqual({ ok: false, code: 'swappedCoordinates' });
  });

  it('accepts a position off the island', () => {
    expect(parseCoordinates('33.9 S, 70.6 W')).toEqual({ ok: true, value: { lat: -33.9, lng: -70.6 } });
  });

  it.each([
    '',
    'Chania',
    '35.5161',
    '35,51',
    '95, 24',
    '35°61’N 24°01’E',
    '35.5, 24.0, 12',
    'https://maps.app.goo.gl/a1',
  ])('rejects %j', text => {
    expect(parseCoordinates(text)).toEqual({ ok: false, code: 'invalidCoordinates' });
  });

  it('reads any position on the island, with either decimal separator', () => {
    const latitudes = fc.double({ min: 34.8, max: 35.7, noNaN: true });
    const longitudes = fc.double({ min: 23.4, max: 26.4, noNaN: true });

    fc.assert(
      fc.property(latitudes, longitudes, fc.constantFrom('.', ','), (lat, lng, separator) => {
        const text = `${lat}, ${lng}`.replaceAll('.', separator);
        expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat, lng } });
      }),
      { seed: 1 },
    );
  });
});
