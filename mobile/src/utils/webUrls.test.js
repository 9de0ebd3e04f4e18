import { isAllowedPartnerUrl, isSameOrigin } from './webUrls';

it.each([
  ['https://partner.test/room', 'https://api.tilia.test', true],
  ['http://partner.test/room', 'https://api.tilia.test', false],
  ['http://partner.test/room', 'http://api.tilia.test:8000', true],
  ['https://partner.test/room', 'http://api.tilia.test:8000', true],
  ['file:///room.html', 'http://api.tilia.test:8000', false],
  ['javascript:void(0)', 'https://api.tilia.test', false],
  ['/room', 'https://api.tilia.test', false],
  [null, 'https://api.tilia.test', false],
])('isAllowedPartnerUrl(%s, %s) is %s', (url, apiUrl, expected) => {
  expect(isAllowedPartnerUrl(url, apiUrl)).toBe(expected);
});

it('never treats two URLs without a web origin as the same origin', () => {
  expect(isSameOrigin('file:///room.html', 'file:///room.html')).toBe(false);
});
