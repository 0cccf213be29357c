import { homedir } from 'node:os';
import path from 'node:path';

import * as z from 'zod';

import { OperatorError } from './errors';

const folder = z.string().transform((given) => path.resolve(given));
const cacheHome =
  process.env.XDG_CACHE_HOME ||
  process.env.LOCALAPPDATA ||
  path.join(homedir(), '.cache');

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4100),
  TRUST_PROXY: z.string().optional(),
  DATA_DIR: folder.prefault('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Gamified Recycling <no-reply@localhost>'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MODEL_DIR: folder.prefault(
    path.join(cacheHome, 'gamified-recycling', 'models')
  ),
  HF_ENDPOINT: z
    .url({ protocol: /^https?$/ })
    .default('https://huggingface.co'),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/.*\{z\}/, 'must look like https://host/{z}/{x}/{y}.png')
    .optional(),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('warn'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(`A setting is wrong.\n${z.prettifyError(error)}`);
  return data;
}
