import { resolve } from 'node:path';
import { z } from 'zod';
import { formatIssues } from './formatIssues';

export interface Settings {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Absolute path of the directory that holds the `<source>-<target>` directories. */
  modelsDirectory: string;
  modelsBaseUrl: string;
  /** Maximum number of worker threads. Each holds one model. */
  workerCount: number;
  /** Maximum token count of a translation, as a multiple of the source's token count. */
  maxLengthFactor: number;
  rateLimitPerMinute: number;
  /** Number of reverse proxies that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
}

const DEFAULT_MODELS_DIRECTORY = resolve(__dirname, '../../models');
const MOZILLA_MODELS_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data';

const integerSchema = z.coerce.number().int();

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(8787),
  MODELS_DIRECTORY: z.string().default(DEFAULT_MODELS_DIRECTORY),
  MODELS_BASE_URL: z.url({ protocol: /^https?$/ }).default(MOZILLA_MODELS_URL),
  WORKER_COUNT: integerSchema.min(1).default(8),
  MAX_LENGTH_FACTOR: z.coerce.number().min(1).max(10).default(3),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(600),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
});

/** Treats an empty variable as unset. Throws an error that names every invalid variable. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) throw new Error(`Invalid settings. ${formatIssues(error.issues)}`);
  return {
    host: data.HOST,
    port: data.PORT,
    modelsDirectory: resolve(data.MODELS_DIRECTORY),
    modelsBaseUrl: data.MODELS_BASE_URL.replace(/\/+$/, ''),
    workerCount: data.WORKER_COUNT,
    maxLengthFactor: data.MAX_LENGTH_FACTOR,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
  };
}
