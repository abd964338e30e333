import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatPhone, parseEmail, parsePhone, parseWebUrl } from './contacts';

describe('parsePhone', () => {
  it.each([
    '28210 12345',
    '0030 28210-12345',
    '+30 2821 012345',
    '(+30) 28210 12345',
    '(28210) 12.345',
    '302821012345',
    'tel:+302821012345',
    '\u202A+30\u00A02821\u00A0012345\u202C',
  ])('reads %j', text => {
    expect(parsePhone(text)).toEqual({ ok: true, value: '+302821012345' });
  });

  it('keeps a foreign country code', () => {
    expect(parsePhone('+44 20 7946 0958')).toEqual({ ok: true, value: '+442079460958' });
  });

  it.each([
    '28210 12345; 694 123 4567',
    '2821012345 6941234567',
    '28210 12345 / 54321',
    '2821012345 ή 6941234567',
  ])('rejects the two numbers of %s', text => {
    expect(parsePhone(text)).toEqual({ ok: false, code: 'multiplePhones' });
  });

  it.each(['', '12345', 'call us', '28210 123456', '2821012345,12', '3.02821E+11'])('rejects %j', text => {
    expect(parsePhone(text)).toEqual({ ok: false, code: 'invalidPhone' });
  });

  it('reads back any Greek number that formatPhone displays', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+30(28|69)\d{8}$/), phone => {
        expect(parsePhone(formatPhone(phone))).toEqual({ ok: true, value: phone });
      }),
      { seed: 1 },
    );
  });
});

describe('formatPhone', () => {
  it('groups the digits', () => {
    expect(formatPhone('+302821012345')).toBe('+30 2821 012345');
  });
});

describe('parseWebUrl', () => {
  it.each([
    ['www.example.gr', 'https://www.example.gr/'],
    [' HTTP://Example.GR/Menu ', 'http://example.gr/Menu'],
    ['example.gr:8080?lang=el', 'https://example.gr:8080/?lang=el'],
    ['facebook.com/Μύλος', 'https://facebook.com/%CE%9C%CF%8D%CE%BB%CE%BF%CF%82'],
    ['https://example.gr/"><b>', 'https://example.gr/%22%3E%3Cb%3E'],
    ['ταβέρνα.ελ', 'https://ταβέρνα.ελ/'],
  ])('reads %j as %s', (text, url) => {
    expect(parseWebUrl(text)).toEqual({ ok: true, value: url });
  });

  it.each([
    'javascript:alert(1)',
    'ftp://example.gr',
    'info@example.gr',
    'https://user:secret@example.gr',
    'example',
    'example..gr',
    'example.gr:99999',
    'a.gr b.gr',
    'https://a.gr/;https://b.gr/',
    'example.gr/\uD800',
  ])('rejects %j', text => {
    expect(parseWebUrl(text)).toEqual({ ok: false, code: 'invalidUrl' });
  });

  it('returns a URL that it accepts unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), path => {
        const result = parseWebUrl(`example.gr/${path}`);
        fc.pre(result.ok);
        expect(parseWebUrl(result.value)).toEqual(result);
      }),
      { seed: 1 },
    );
  });
});

describe('parseEmail', () => {
  it.each([' info@Example.GR ', 'mailto:info@example.gr'])('reads %j', text => {
    expect(parseEmail(text)).toEqual({ ok: true, value: 'info@example.gr' });
  });

  it.each(['info', 'info@example', 'a b@example.gr', 'a@example.gr, b@example.gr', 'a@example.gr?bcc=b'])(
    'rejects %j',
    text => {
      expect(parseEmail(text)).toEqual({ ok: false, code: 'invalidEmail' });
    },
  );
});
