import {EXAMPLE_ADDRESSES} from './city/buildings.ts';
import type {Portal, PortalOptions} from './portal/portal.ts';
import {runServer, type RunningServer} from './run-server.ts';
import {serveSampleCity} from './serve.ts';

export type LaunchOptions = PortalOptions & {settings?: Record<string, string>};

export type Launched = RunningServer & {portal: Portal; portalUrl: string};

/** The real server on the sample city: what the demo, the tests and the benchmarks run. */
export async function launch({
  settings,
  ...options
}: LaunchOptions = {}): Promise<Launched> {
  const city = await serveSampleCity(options);
  try {
    const server = await runServer(city.url, {
      EXAMPLE_ADDRESSES: EXAMPLE_ADDRESSES.join(';'),
      ...settings,
    });
    return {
      ...server,
      portal: city.portal,
      portalUrl: city.url,
      stop: signal => server.stop(signal).finally(city.stop),
    };
  } catch (error) {
    city.stop();
    throw error;
  }
}
