import { BlockList, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const listSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .transform((items) => items.filter((item) => item !== ''))
  .default([]);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'expected postgres://USER:PASSWORD@HOST:5432/DATABASE')
      .optional(),
    DATA_DIRECTORY: z
      .string()
      .default('data')
      .transform((path) => resolve(path)),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    API_KEYS: listSchema,
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
    TRUSTED_PROXIES: listSchema.pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
    ),
    PELIAS_URL: httpUrlSchema.optional(),
    VALHALLA_URL: httpUrlSchema.optional(),
    UV_THREADPOOL_SIZE: z.coerce.number().int().min(2).default(4),
  })
  .refine((config) => config.API_KEYS.length > 0 || isLoopback(config.HOST), {
    path: ['API_KEYS'],
    message: 'required when HOST is not a loopback address; set it to comma-separated keys',
  });

export type Config = z.infer<typeof configSchema>;

function isLoopback(host: string): boolean {
  const loopbackAddresses = new BlockList();
  loopbackAddresses.addSubnet('127.0.0.0', 8);
  loopbackAddresses.addAddress('::1', 'ipv6');
  return host === 'localhost' || loopbackAddresses.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) {
    const issues = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new Error(issues.join('; '));
  }
  return result.data;
}
