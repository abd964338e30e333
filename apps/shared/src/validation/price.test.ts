import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePrice } from './price';

describe('parsePrice', () => {
  it.each(['12,50', '€12.50', '12.5', ' 12,50 € ', '12.50 EUR'])('reads %j', text => {
    expect(parsePrice(text)).toEqual({ ok: true, value: 12.5 });
  });

  it.each(['', '€', '-3', '1.250', '12-15', '1e3', '10000'])('rejects %j', text => {
    expect(parsePrice(text)).toEqual({ ok: false, code: 'invalidPrice' });
  });

  it('keeps every cent', () => {
    fc.assert(
      fc.property(fc.nat(999_999), cents => {
        expect(parsePrice((cents / 100).toFixed(2))).toEqual({ ok: true, value: cents / 100 });
      }),
      { seed: 1 },
    );
  });
});
