/** The server's settings, read from the environment and validated before anything starts. */

import { resolve } from 'node:path';
import * as z from 'zod';

const createUrlSchema = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL like ${example}`, abort: true });

const port = z.coerce.number('must be a port number from 0 to 65535').int().min(0).max(65_535);
const flag = z.stringbool('must be true or false');
const rate = z.coerce.number('must be a positive integer').int().positive();
const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const environment = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/kairan'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://chat.city.example')
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://user:password@host:587'),
  SMTP_REQUIRE_TLS: flag.optional(),
  MAIL_FROM: z.string('must be a sender like Kairan <kairan@city.example>').includes('@'),
  FILES_DIR: z
    .string('must be the directory for uploaded files')
    .transform((path) => resolve(path)),
  TOKEN_SECRET: z.string('must be at least 32 random characters').min(32),
  CLUSTER: flag.default(false),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .default(['127.0.0.1', '::1']),
  USER_MESSAGES_PER_MINUTE: rate.default(3000),
  USER_REQUESTS_PER_MINUTE: rate.default(6000),
  ANONYMOUS_REQUESTS_PER_MINUTE: rate.default(60_000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      'must be a team ID and a bundle identifier, like ABCDE12345.jp.kairan.app',
    )
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name like jp.kairan.app')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'must be 32 hexadecimal bytes separated by colons')
    .optional(),
});

const settingsSchema = environment.refine(
  ({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }) =>
    Boolean(ANDROID_PACKAGE) === Boolean(ANDROID_CERT_SHA256),
  { path: ['ANDROID_PACKAGE'], error: 'must be set together with ANDROID_CERT_SHA256' },
);

export type Settings = z.infer<typeof environment>;

export function readSettings(source: Record<string, string | undefined>): Settings {
  // An empty variable counts as unset: `PORT=` would otherwise be coerced to port 0.
  const variables = Object.fromEntries(Object.entries(source).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Some settings are missing or invalid:', ...lines].join('\n'));
}
