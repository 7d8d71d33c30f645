import pLimit, {type LimitFunction} from 'p-limit';
import pRetry from 'p-retry';
import type {Config} from '../common/config.ts';
import {SourceError} from './source-error.ts';

export const OPEN_DATA = 'https://data.cityofnewyork.us';
const USER_AGENT = 'CityDataExplorer/1.0 (address reports from public data)';
/** For each dataset or feed, so that one that hangs holds up no other. */
const REQUESTS_AT_ONCE = 8;
const RETRIES = {retries: 2, minTimeout: 150, randomize: true};

const isPassing = (error: Error): boolean =>
  error instanceof SourceError &&
  (error.kind === 'busy' || error.kind === 'unreachable');

/** The only code that talks to outside hosts. */
export class CityClient {
  private readonly lanes = new Map<string, LimitFunction>();
  private token?: string;

  constructor(private readonly config: Config) {
    this.token = config.appToken;
  }

  text(url: string, signal: AbortSignal): Promise<string> {
    return this.get(url, signal, response => response.text());
  }

  /** `read` takes the body of a 200, and runs again if the transfer breaks. */
  async get<T>(
    url: string,
    signal: AbortSignal,
    read: (response: Response) => Promise<T>,
  ): Promise<T> {
    const target = new URL(url);
    const attempt = async (): Promise<T> => {
      try {
        return await read(await this.request(target, signal));
      } catch (error) {
        throw error instanceof SourceError
          ? error
          : new SourceError('unreachable', 'it could not be reached');
      }
    };
    try {
      return await pRetry(() => this.lane(target)(attempt), {
        ...RETRIES,
        signal,
        shouldRetry: ({error}) => isPassing(error),
      });
    } catch (error) {
      throw signal.aborted
        ? new SourceError('timeout', 'it took too long')
        : error;
    }
  }

  private async request(target: URL, signal: AbortSignal): Promise<Response> {
    // File downloads redirect to other hosts, which must not see the token.
    const token =
      target.origin === OPEN_DATA && target.pathname.endsWith('.json')
        ? this.token
        : undefined;
    const origin = this.config.sourcesOrigin ?? target.origin;
    const response = await fetch(origin + target.pathname + target.search, {
      signal,
      redirect: token || this.config.sourcesOrigin ? 'manual' : 'follow',
      headers: {'User-Agent': USER_AGENT, ...(token && {'X-App-Token': token})},
    });
    const {status} = response;
    if (status === 200) {
      return response;
    }
    const body = await response.text();
    if (status === 403 && token && body.includes('permission_denied')) {
      console.warn(
        'NYC Open Data refused SOCRATA_APP_TOKEN; going on without it.',
      );
      this.token = undefined;
      return this.request(target, signal);
    }
    const busy = status === 202 || status === 429 || status >= 500;
    throw new SourceError(busy ? 'busy' : 'refused', `it answered ${status}`);
  }

  private lane({origin, pathname}: URL): LimitFunction {
    const lane = this.lanes.get(origin + pathname) ?? pLimit(REQUESTS_AT_ONCE);
    this.lanes.set(origin + pathname, lane);
    return lane;
  }
}
