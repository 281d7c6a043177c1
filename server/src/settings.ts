import { z } from 'zod';

import { CommandError } from './CommandError.ts';

const createIntegerSchema = (minimum: number, maximum: number) => {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(value => value >= minimum && value <= maximum, message);
};

const LOG_LEVELS = ['info', 'error', 'silent'] as const;

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to an address such as postgres://USER:PASSWORD@HOST:5432/DATABASE',
  }),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().min(1, 'must not be empty').default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  // A mobile carrier puts many phones behind one address.
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(3000),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** The error names each invalid setting and never its value, which may hold a password. */
export const parseSettings = <Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings => {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new CommandError(
      result.error.issues.map(issue => `${issue.path.join()} ${issue.message}.`).join('\n'),
    );
  }
  return result.data;
};
