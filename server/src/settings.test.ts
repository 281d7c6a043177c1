import { expect, it } from 'vitest';

import { parseSettings, serverSettingsSchema } from './settings.ts';

const parseEnvironment = (environment: NodeJS.ProcessEnv) =>
  parseSettings(serverSettingsSchema, {
    DATABASE_URL: 'postgres://db.example.org/app',
    ...environment,
  });

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseEnvironment({})).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXY_COUNT: 0 });
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://db.example.org/app'],
  ['PORT', ''],
  ['PORT', '70000'],
  ['HOST', ''],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'all'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

it('does not repeat an invalid DATABASE_URL', () => {
  expect(() => parseEnvironment({ DATABASE_URL: 'user:secret@host' })).toThrow(/^(?!.*secret)/s);
});
