import { toEmailLink, toPhoneLink, toWebsiteLink } from '../../../src/utils/directory/contactLinks';

it.each([
  ['+33 (0)4 65 71 20 40', 'tel:+33465712040'],
  ['04.65.71.20.40', 'tel:0465712040'],
  ['*21*0465712040#', 'tel:210465712040'],
])('dials %s as %s', (phone, expectedLink) => {
  expect(toPhoneLink(phone)).toBe(expectedLink);
});

it('keeps an e-mail address from adding headers', () => {
  expect(toEmailLink('a?bcc=b@firm.example')).toBe('mailto:a%3Fbcc%3Db@firm.example');
});

it.each([
  ['firm.example', 'https://firm.example'],
  ['http://firm.example', 'http://firm.example'],
  ['fulmara://sites/1', 'https://fulmara://sites/1'],
])('opens the website %s as %s', (website, expectedLink) => {
  expect(toWebsiteLink(website)).toBe(expectedLink);
});
