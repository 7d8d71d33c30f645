import {resolve} from 'node:path';
import {z} from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  CITY_SOURCES_URL: z.url({protocol: /^https?$/}).optional(),
  SOCRATA_APP_TOKEN: z.string().optional(),
  RATE_LIMIT_PER_MIN: z.coerce.number().int().min(0).default(600),
  TRUST_PROXY: z.string().default('loopback'),
  EXAMPLE_ADDRESSES: z.string().optional(),
});

/** Plain data, so that it can be handed to a worker thread. */
export class Config {
  readonly port: number;
  readonly host: string;
  /** A folder for each origin: rows from one are never served for another. */
  readonly dataDir: string;
  readonly sourcesOrigin?: string;
  readonly sample: boolean;
  readonly appToken?: string;
  readonly rateLimitPerMin: number;
  /** The proxies whose word on a client's address is taken. */
  readonly trustProxy: string;
  readonly exampleAddresses: string[];
  /** Off only for the doctor, whose every question must reach the city. */
  readonly keepsCopies: boolean = true;

  constructor(variables: NodeJS.ProcessEnv) {
    const given = Object.entries(variables).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]);
    const parsed = environment.safeParse(Object.fromEntries(given));
    if (!parsed.success) {
      throw new Error(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
    }
    const settings = parsed.data;
    const sources = settings.CITY_SOURCES_URL
      ? new URL(settings.CITY_SOURCES_URL)
      : undefined;
    this.port = settings.PORT;
    this.host = settings.HOST;
    this.dataDir = resolve(
      settings.DATA_DIR,
      sources ? `from-${sources.host.replace(/[^\w.-]/g, '_')}` : 'live',
    );
    this.sourcesOrigin = sources?.origin;
    this.sample = sources !== undefined;
    this.appToken = settings.SOCRATA_APP_TOKEN;
    this.rateLimitPerMin = settings.RATE_LIMIT_PER_MIN;
    this.trustProxy = settings.TRUST_PROXY;
    this.exampleAddresses = settings.EXAMPLE_ADDRESSES?.split(';') ?? [];
  }
}
