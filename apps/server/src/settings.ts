import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { tzOffset } from '@date-fns/tz';
import { isEmail, normalizeEmail } from '@runclub/domain/email';
import {
  type AnyObjectSchema,
  type InferType,
  object,
  string,
  type StringSchema,
  ValidationError,
} from 'yup';

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  sessionSecret: string;
  adminEmail: string;
  timeZone: string;
  mediaDirectory: string;
  /** The addresses whose X-Forwarded-For header is believed, in proxy-addr syntax. */
  trustedProxies: string;
}

/** A problem that the operator can fix. Entry points print the message without a stack trace. */
export class StartupError extends Error {}

const MIN_SECRET_LENGTH = 32;
const PRIVATE_NETWORKS = 'loopback,linklocal,uniquelocal';

export function hasProtocol(url: string, protocols: string[]): boolean {
  return URL.canParse(url) && protocols.includes(new URL(url).protocol);
}

function isOrigin(url: string): boolean {
  return hasProtocol(url, ['http:', 'https:']) && new URL(url).pathname === '/';
}

function isTimeZone(name: string): boolean {
  return /^[a-z]/i.test(name) && !Number.isNaN(tzOffset(name, new Date(0)));
}

/** A required variable. Its messages never repeat the value, which may be a secret. */
export function defineVariable(
  expectation: string,
  isValid: (value: string) => boolean = () => true,
): StringSchema<string> {
  return string()
    .transform((value: string) => value.trim() || undefined)
    .required(`\${path} is missing: set it to ${expectation}`)
    .test({ message: `\${path} must be ${expectation}`, skipAbsent: true, test: isValid });
}

export const coreVariables = object({
  DATABASE_URL: defineVariable('a URL like postgres://user:password@host:5432/database', (url) =>
    hasProtocol(url, ['postgres:', 'postgresql:']),
  ),
  HOST: defineVariable('the address to listen on').default('127.0.0.1'),
  PORT: defineVariable(
    'a port number from 1 to 65535',
    (port) => /^[1-9]\d*$/.test(port) && Number(port) <= 65_535,
  ).default('3000'),
  PUBLIC_URL: defineVariable('an origin like https://club.example.com, with no path', isOrigin),
  SESSION_SECRET: defineVariable(
    `at least ${MIN_SECRET_LENGTH} random characters`,
    (secret) => secret.length >= MIN_SECRET_LENGTH,
  ),
  ADMIN_EMAIL: defineVariable('the email address of the first admin', (address) =>
    isEmail(normalizeEmail(address)),
  ),
  CLUB_TIME_ZONE: defineVariable('an IANA time zone like America/New_York', isTimeZone),
  MEDIA_DIR: defineVariable('a directory for uploaded photos and videos'),
  TRUSTED_PROXIES: defineVariable('a list of proxy addresses').default(PRIVATE_NETWORKS),
});

/** The process environment, with `.env` from the working directory filling in unset variables. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Throws one StartupError that lists every missing or invalid variable. */
export function parseVariables<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): InferType<Schema> {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new StartupError(['Invalid settings:', ...error.errors].join('\n  '));
  }
}

export function createSettings(variables: InferType<typeof coreVariables>): Settings {
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: Number(variables.PORT),
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    sessionSecret: variables.SESSION_SECRET,
    adminEmail: normalizeEmail(variables.ADMIN_EMAIL),
    timeZone: variables.CLUB_TIME_ZONE,
    mediaDirectory: resolve(variables.MEDIA_DIR),
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}
