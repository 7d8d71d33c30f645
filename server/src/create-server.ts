import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import compress from '@fastify/compress';
import {NestFactory} from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {AppModule} from './app.module.ts';
import type {Config} from './common/config.ts';
import {drainOnShutdown} from './http/drain.ts';
import {protect} from './http/protect.ts';

const BROWSER_APP = fileURLToPath(new URL('../../web/dist', import.meta.url));

export async function createServer(
  config: Config,
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.using(config),
    // No request has a body.
    new FastifyAdapter({bodyLimit: 1024, trustProxy: config.trustProxy}),
    {
      logger: ['warn', 'error'],
    },
  );
  drainOnShutdown(app);
  await protect(app, config);
  await app.register(compress, {encodings: ['gzip']});
  if (existsSync(BROWSER_APP)) {
    app.useStaticAssets({root: BROWSER_APP});
  }
  const about = new DocumentBuilder().setTitle('City Data Explorer').build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, about),
    {ui: false, jsonDocumentUrl: 'openapi.json'},
  );
  return app;
}
