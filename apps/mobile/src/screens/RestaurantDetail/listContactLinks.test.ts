import { listContactLinks } from './listContactLinks';

it('builds a link for each contact field', () => {
  const links = listContactLinks({
    phone: '+302821012345',
    website: 'http://example.gr/',
    facebook: 'https://www.facebook.com/example',
    email: 'info@example.gr',
  });

  expect(links.map(link => link.url)).toEqual([
    'tel:+302821012345',
    'http://example.gr/',
    'https://www.facebook.com/example',
    'mailto:info@example.gr',
  ]);
});

it('omits a web address that is not http or https', () => {
  expect(listContactLinks({ website: 'ftp://example.gr/', facebook: 'fb://page/1' })).toEqual([]);
});

it('escapes the characters of an email address that have a meaning in a URL', () => {
  expect(listContactLinks({ email: 'fish&raki@example.gr' })).toEqual([
    { field: 'email', url: 'mailto:fish%26raki@example.gr' },
  ]);
});
