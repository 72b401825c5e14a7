import { fileURLToPath } from 'node:url';
import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';

/** A start-up failure that the operator can fix from its message alone. */
export class StartupError extends Error {}

/** Settings that no environment variable changes. Entry points may. */
export const fixedSettings = {
  browserAppDirectory: fileURLToPath(new URL('../dist', import.meta.url)),
  // Argon2id's parameters as OWASP recommends them. `memoryCost` is in KiB.
  passwordHashCost: { memoryCost: 19456, timeCost: 2 },
  transferDelaysSeconds: [60, 300, 1800],
  transferPollSeconds: 300,
};

const createUrlSchema = (protocol, example) =>
  z.url({ protocol, error: `must be a URL like ${example}` });

const keySchema = z
  .base64('must be 32 bytes in base64')
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === 32, 'must be 32 bytes in base64');

const splitList = text => text.trim().split(/\s*,\s*/);

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyListSchema = z
  .string()
  .transform(splitList)
  .refine(
    addresses => z.array(proxyAddressSchema).safeParse(addresses).success,
    'must be IP addresses or ranges, like 127.0.0.1,10.0.0.0/8',
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL like postgres://host/name'),
  DATA_KEY: keySchema,
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://care.example.org'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  FILES_DIR: z.string(),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  AI_URL: createUrlSchema(/^https?$/, 'http://127.0.0.1:8080/v1').optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
  AGGREGATOR_HOSTS: z.string().transform(splitList).default([]),
  TRUST_PROXY: proxyListSchema.optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
});

const commandEnvironmentSchema = environmentSchema.partial({
  FILES_DIR: true,
  SMTP_URL: true,
  MAIL_FROM: true,
});

const rotationEnvironmentSchema = commandEnvironmentSchema.extend({
  FILES_DIR: z.string(),
  NEW_DATA_KEY: keySchema,
});

function parseSettings(schema, environment) {
  const { data, error } = schema.safeParse(pickBy(environment));
  if (error) {
    const lines = error.issues.map(({ path: [name], message }) =>
      environment[name] ? `${name}: ${message}` : `${name} is not set`,
    );
    throw new StartupError(lines.join('\n'));
  }
  return {
    ...fixedSettings,
    databaseUrl: data.DATABASE_URL,
    dataKey: data.DATA_KEY,
    newDataKey: data.NEW_DATA_KEY,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    host: data.HOST,
    port: data.PORT,
    filesDirectory: data.FILES_DIR,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    aiUrl: data.AI_URL,
    aiModel: data.AI_MODEL,
    aiKey: data.AI_KEY,
    aggregatorHosts: data.AGGREGATOR_HOSTS,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}

export const readServerSettings = environment =>
  parseSettings(environmentSchema, environment);

/** Commands send no mail, so they need fewer settings than the server. */
export const readCommandSettings = environment =>
  parseSettings(commandEnvironmentSchema, environment);

export const readRotationSettings = environment =>
  parseSettings(rotationEnvironmentSchema, environment);
