import {EXAMPLE_ADDRESSES} from './city/buildings.ts';
import {launch} from './launch.ts';

// Not the live app's port, so that a browser keeps the two apps' saved data apart.
const PORT = process.env.PORT ?? '3100';

try {
  const demo = await launch({
    settings: {PORT, HOST: process.env.HOST ?? '127.0.0.1'},
  });
  demo.process.stderr?.pipe(process.stderr);
  demo.process.once('exit', () => demo.stop());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => demo.stop());
  }
  await demo.ready();
  console.log(`City Data Explorer is at ${demo.url}, on sample data.`);
  console.log(
    `Try "${EXAMPLE_ADDRESSES[0]}". The sample city's own API is on port ${new URL(demo.portalUrl).port}.`,
  );
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
