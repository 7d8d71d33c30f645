import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import {StandardSchemaValidationPipe} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {AppModule} from './app.module.ts';
import type {Config} from './common/config.ts';
import {Refusal} from './common/refusal.ts';
import {ErrorFilter} from './http/error.filter.ts';

const BROWSER_APP = fileURLToPath(new URL('../../web/dist', import.meta.url));

export async function createServer(
  config: Config,
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.using(config),
    new FastifyAdapter(),
    {
      logger: ['warn', 'error'],
    },
  );
  app.enableShutdownHooks();
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues =>
        new Refusal(
          400,
          'bad-request',
          issues
            .map(({path = [], message}) => [...path, message].join(' '))
            .join('; '),
        ),
    }),
  );
  await app.register(compress, {encodings: ['gzip']});
  if (config.rateLimitPerMin > 0) {
    await app.register(rateLimit, {
      max: config.rateLimitPerMin,
      errorResponseBuilder: (_, {after}) =>
        new Refusal(
          429,
          'too-many-requests',
          `Too many requests. Try again in ${after}.`,
        ),
    });
  }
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
