import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseDate, parseTime } from './dateTime';

describe('parseTime', () => {
  it.each([
    ['9:00', '09:00'],
    ['9.00', '09:00'],
    ['0900', '09:00'],
    ['930', '09:30'],
    ['19', '19:00'],
    ['19:30:00', '19:30'],
    ['24:00', '00:00'],
    ['7:30 PM', '19:30'],
    ['12 am', '00:00'],
    ['7 μ.μ.', '19:00'],
  ])('reads %s as %s', (text, time) => {
    expect(parseTime(text)).toEqual({ ok: true, value: time });
  });

  it.each(['', '24:01', '25:00', '9:60', '9:5', '13 pm', 'noon'])('rejects %j', text => {
    expect(parseTime(text)).toEqual({ ok: false, code: 'invalidTime' });
  });

  it('reads any time of day with a colon, a point or no separator', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
        fc.constantFrom(':', '.', ''),
        (time, separator) => {
          expect(parseTime(time.replace(':', separator))).toEqual({ ok: true, value: time });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('parseDate', () => {
  it('accepts a leap day', () => {
    expect(parseDate(' 2028-02-29 ')).toEqual({ ok: true, value: '2028-02-29' });
  });

  it.each(['', '2027-02-29', '2027-13-01', '01/02/2027'])('rejects %j', text => {
    expect(parseDate(text)).toEqual({ ok: false, code: 'invalidDate' });
  });
});
