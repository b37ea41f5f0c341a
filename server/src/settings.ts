import { z } from 'zod';

const environment = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SERVER_SECRET: z.string().min(32, 'must have at least 32 characters'),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  CONTACT_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4600),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
});

export type Settings = z.infer<typeof environment>;

/** A start-up problem that the operator can fix. It is printed without a stack. */
export class SetupProblem extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = environment.safeParse(Object.fromEntries(given), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SetupProblem(
    ['Amblekin cannot start. Fix these settings (see docs/running-a-server.md):', ...faults].join(
      '\n',
    ),
  );
}
