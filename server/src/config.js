import { z } from 'zod';

function createIntegerSchema({ min, max = Number.MAX_SAFE_INTEGER, defaultValue }) {
  return z
    .string()
    .regex(/^\d+$/, 'Expected a whole number')
    .transform(Number)
    .pipe(z.int().min(min).max(max))
    .default(defaultValue);
}

const originsSchema = z
  .string()
  .transform((text) =>
    text
      .split(',')
      .map((origin) => origin.trim())
      .filter(Boolean),
  )
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)));

const configSchema = z.object({
  DATABASE_URL: z
    .string('Expected an address such as postgres://user:password@host:5432/database')
    .regex(/^postgres(ql)?:\/\//),
  PORT: createIntegerSchema({ min: 0, max: 65_535, defaultValue: 8787 }),
  READ_LIMIT_PER_MINUTE: createIntegerSchema({ min: 1, defaultValue: 3000 }),
  WRITE_LIMIT_PER_MINUTE: createIntegerSchema({ min: 1, defaultValue: 120 }),
  TRUSTED_PROXY_COUNT: createIntegerSchema({ min: 0, defaultValue: 0 }),
  CORS_ORIGINS: originsSchema.default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates the environment variables in `environment`. The error names every invalid one. */
export function parseConfig(environment) {
  const { success, data, error } = configSchema.safeParse(environment);
  if (!success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  }
  return data;
}
