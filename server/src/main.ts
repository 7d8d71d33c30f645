import {Config} from './common/config.ts';
import {createServer} from './create-server.ts';

try {
  const config = new Config(process.env);
  const app = await createServer(config);
  await app.listen(config.port, config.host);
  console.log(`City Data Explorer is at ${await app.getUrl()}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
