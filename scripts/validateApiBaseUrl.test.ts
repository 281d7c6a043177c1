import { validateApiBaseUrl } from './validateApiBaseUrl';

it.each(['https://catalog.example.org', 'https://example.org:8443/noticlair/'])(
  'accepts %s in a release build',
  apiBaseUrl => {
    expect(() => validateApiBaseUrl(apiBaseUrl, { isRelease: true })).not.toThrow();
  },
);

it('accepts http in a debug build', () => {
  expect(() => validateApiBaseUrl('http://localhost:3000', { isRelease: false })).not.toThrow();
});

it.each([
  [undefined, 'API_BASE_URL is not set'],
  ['http://localhost:3000', 'must start with https:// in a release build'],
  ['catalog.example.org', 'must start with https://'],
  ['https://', 'must be a valid URL'],
  ['https://example.org ', 'must be a valid URL'],
  ['https://example.org/?key=1', 'must be a valid URL'],
  ['https://user:password@example.org', 'must be a valid URL'],
])('refuses %p in a release build', (apiBaseUrl, expectedMessage) => {
  expect(() => validateApiBaseUrl(apiBaseUrl, { isRelease: true })).toThrow(expectedMessage);
});
