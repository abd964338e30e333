import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { RESTAURANT_MAX_LENGTHS } from './restaurantLimits';
import { acceptValue, rejectValue, type ValueResult } from './results';
import { hasUnstorableCharacter, stripInvisibleCharacters } from './text';

const DEFAULT_COUNTRY = 'GR';
// Without this check libphonenumber-js reads the digits after `;` or `,` as an extension.
const SINGLE_PHONE = /^\(?\+?[\d\s()./\u2010-\u2015-]+$/;
const MIN_DIGIT_COUNT_OF_TWO_PHONES = 15;

// React Native's URL class neither validates nor normalises, so URLs are matched by pattern everywhere.
const URL_PARTS = /^(?:(https?):\/\/)?([^/?#:]+)(:\d{1,5})?([/?#]\S*)?$/i;
const DOMAIN_LABEL = /^(?!-)[a-z\d\u00DF-\u024F\u0390-\u03CE-]{1,63}$/;
const TOP_LEVEL_DOMAIN = /^(?:[a-z\u0390-\u03CE]{2,}|xn--[a-z\d-]+)$/;
const UNSAFE_URL_CHARACTERS = /[^\w!#$%&'()*+,./:;=?@[\]~-]+/g;
const SECOND_URL = /[,;](?:https?:\/\/|www\.)/i;
const MAX_PORT = 65_535;
const EMAIL_PARTS = /^([\w%'+-]+(?:\.[\w%'+-]+)*)@([^@]+)$/;

/** Returns one number in E.164 form. A number without a country code is Greek. */
export function parsePhone(text: string): ValueResult<string> {
  const phoneText = stripInvisibleCharacters(text)
    .replace(/^tel:/i, '')
    .replace(/\s+/g, ' ')
    .replace(/^\(\+/, '+(');
  const phoneNumber = SINGLE_PHONE.test(phoneText)
    ? parsePhoneNumberFromString(phoneText, DEFAULT_COUNTRY)
    : undefined;
  if (phoneNumber?.isValid()) return acceptValue(phoneNumber.number);

  const digitCount = phoneText.replace(/\D/g, '').length;
  return rejectValue(digitCount >= MIN_DIGIT_COUNT_OF_TWO_PHONES ? 'multiplePhones' : 'invalidPhone');
}

/** Groups the digits of an E.164 number for display. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** Returns an absolute http or https URL. Text without a scheme gets https. */
export function parseWebUrl(text: string): ValueResult<string> {
  const urlText = stripInvisibleCharacters(text);
  const [, scheme = 'https', host = '', port = '', path = ''] = URL_PARTS.exec(urlText) ?? [];
  const domain = host.toLowerCase();
  if (!isDomainName(domain) || Number(port.slice(1)) > MAX_PORT) return rejectValue('invalidUrl');
  if (SECOND_URL.test(path) || hasUnstorableCharacter(path)) return rejectValue('invalidUrl');

  const absolutePath = path.startsWith('/') ? path : `/${path}`;
  const encodedPath = absolutePath.replace(UNSAFE_URL_CHARACTERS, encodeURIComponent);
  const url = `${scheme.toLowerCase()}://${domain}${port}${encodedPath}`;
  return url.length > RESTAURANT_MAX_LENGTHS.url ? rejectValue('tooLong') : acceptValue(url);
}

export function parseEmail(text: string): ValueResult<string> {
  const emailText = stripInvisibleCharacters(text).replace(/^mailto:/i, '');
  if (emailText.length > RESTAURANT_MAX_LENGTHS.email) return rejectValue('tooLong');

  const [, localPart = '', host = ''] = EMAIL_PARTS.exec(emailText) ?? [];
  const domain = host.toLowerCase();
  return isDomainName(domain) ? acceptValue(`${localPart}@${domain}`) : rejectValue('invalidEmail');
}

function isDomainName(domain: string): boolean {
  const labels = domain.split('.');
  return (
    labels.length >= 2 &&
    labels.every(label => DOMAIN_LABEL.test(label) && !label.endsWith('-')) &&
    TOP_LEVEL_DOMAIN.test(labels[labels.length - 1] ?? '')
  );
}
