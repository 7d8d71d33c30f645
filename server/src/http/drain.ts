import type {NestFastifyApplication} from '@nestjs/platform-fastify';

/** On a signal, requests under way are answered and then the process ends. */
export function drainOnShutdown(app: NestFastifyApplication): void {
  app.enableShutdownHooks();
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('preClose', async () => {
    // A connection that is busy now would otherwise be kept alive after its answer.
    fastify.server.keepAliveTimeout = 1;
  });
}
