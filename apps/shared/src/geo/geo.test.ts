import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildDirectionsUrl, getDistanceMeters, isOnIsland, roundDistance } from '.';

const HERAKLION = { lat: 35.3391, lng: 25.1333 };
const CHANIA = { lat: 35.5161, lng: 24.0181 };

describe('getDistanceMeters', () => {
  it('gives 111.2 km for a degree of latitude', () => {
    expect(getDistanceMeters({ lat: 35, lng: 25 }, { lat: 36, lng: 25 })).toBeCloseTo(111_195, 0);
  });

  it('gives 103 km from Heraklion to Chania', () => {
    expect(getDistanceMeters(HERAKLION, CHANIA) / 1000).toBeCloseTo(103, 0);
  });

  it('is the same in both directions anywhere on Earth', () => {
    const point = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(point, point, (a, b) => Math.abs(getDistanceMeters(a, b) - getDistanceMeters(b, a)) < 1),
      { seed: 1 },
    );
  });
});

it.each([
  [847, 850, 'm', 0],
  [994, 990, 'm', 0],
  [996, 1, 'km', 1],
  [4240, 4.2, 'km', 1],
  [99_960, 100, 'km', 0],
  [142_300, 142, 'km', 0],
])('rounds %d m to %d %s', (meters, value, unit, fractionDigits) => {
  expect(roundDistance(meters)).toEqual({ value, unit, fractionDigits });
});

describe('isOnIsland', () => {
  it('includes the edge of the bounding box', () => {
    expect(isOnIsland({ lat: 34.8, lng: 26.4 })).toBe(true);
  });

  it('excludes Athens', () => {
    expect(isOnIsland({ lat: 37.98, lng: 23.73 })).toBe(false);
  });
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=35.5161,24.0181&q=Fish%20%26%20Raki%20%28Port%29'],
  ['android', 'geo:35.5161,24.0181?q=35.5161,24.0181(Fish%20%26%20Raki%20%28Port%29)'],
  ['web', 'https://www.google.com/maps/dir/?api=1&destination=35.5161,24.0181'],
] as const)('builds the %s directions URL with decimal points and nothing unescaped', (target, expected) => {
  expect(buildDirectionsUrl(target, CHANIA, 'Fish & Raki (Port)')).toBe(expected);
});
