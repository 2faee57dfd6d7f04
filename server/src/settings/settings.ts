import {availableParallelism} from 'node:os';
import * as z from 'zod';
import {parseVariables} from './variables';
import {
  addressOf,
  ipRange,
  listOf,
  secretOf,
  secureAddress,
  signingKeys,
  timeZone,
  wholeNumber,
} from './values';

// With more, the default pools would pass PostgreSQL's default of 100 connections.
const MOST_DEFAULT_PROCESSES = 6;

const text = z.string();
const port = wholeNumber(1, 65535);
const email = text.pipe(z.email('must be an e-mail address'));
const processorSecret = secretOf(12, 'ask CMI for a longer one');
const percent = 'must be a number from 0 to 100';

/** A field's variable is its path in capitals: `seller.taxId` is SELLER_TAX_ID. */
const settingsSchema = z.object({
  databaseUrl: addressOf('postgres', 'postgresql'),
  databasePoolSize: wholeNumber(2, 100).default(8),
  publicUrl: secureAddress.transform(url => url.replace(/\/+$/, '')),
  host: text.default('127.0.0.1'),
  port: port.default(3000),
  processes: wholeNumber(1, 256).default(() =>
    Math.min(availableParallelism(), MOST_DEFAULT_PROCESSES),
  ),
  /** On the default host, callers can only come through a proxy on this machine. */
  trustedProxies: listOf(ipRange).default(['127.0.0.1', '::1']),
  /** Other web origins that may call the API and frame the payment pages. */
  allowedOrigins: listOf(
    secureAddress.transform(url => new URL(url).origin),
  ).default([]),
  logLevel: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  metrics: z.object({port, host: text.default('127.0.0.1')}).optional(),
  scheduledJobs: z.stringbool('must be true or false').default(true),
  timeZone: timeZone.default('Africa/Casablanca'),
  /** The first signs; all of them verify. */
  passSigningKeys: signingKeys,
  hashSecret: secretOf(32),
  vatPercent: z.coerce
    .number(percent)
    .min(0, percent)
    .max(100, percent)
    .default(20),
  seller: z.object({
    name: text,
    address: text,
    email,
    ice: text.regex(/^\d{15}$/, 'must be 15 digits'),
    taxId: text,
    professionalTax: text,
  }),
  smtpUrl: addressOf('smtp', 'smtps'),
  mailFrom: email.optional(),
  kannel: z
    .object({
      url: addressOf('https', 'http'),
      username: text,
      password: text,
      from: text,
    })
    .optional(),
  cmi: z
    .object({
      gatewayUrl: secureAddress,
      clientId: text,
      storeKey: processorSecret,
    })
    .optional(),
  fatourati: z
    .object({
      tokenUrl: secureAddress,
      baseUrl: secureAddress,
      apiVersion: text,
      clientId: text,
      clientSecret: processorSecret,
      merchantCode: text,
      store: text,
      cashierId: text,
      apiKey: processorSecret,
      signature: z.enum(['sha256', 'hmac-sha256']),
    })
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export const SETTINGS = Symbol('settings');

/** Throws an error that lists every fault. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  return parseVariables(settingsSchema, env);
}
