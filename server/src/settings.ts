/** The server's settings, read from the environment and checked before anything starts. */

import { resolve } from 'node:path';
import * as z from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

const environment = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/kairan'),
  PUBLIC_URL: address(/^https?$/, 'https://chat.city.example').transform(
    (url) => new URL(url).origin,
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587'),
  SMTP_REQUIRE_TLS: z.stringbool().optional(),
  MAIL_FROM: z.string('must be a sender like Kairan <kairan@city.example>').includes('@'),
  FILES_DIR: z
    .string('must be the folder for uploaded files')
    .min(1)
    .transform((path) => resolve(path)),
  TOKEN_SECRET: z.string('must be at least 32 random characters').min(32),
  CLUSTER: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environment>;

export function readSettings(source: Record<string, string | undefined>): Settings {
  const result = environment.safeParse(source);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`);
  throw new Error(['Some settings are missing or wrong:', ...problems].join('\n'));
}
