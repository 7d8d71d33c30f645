import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {StandardSchemaValidationPipe} from '@nestjs/common';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {Config} from '../common/config.ts';
import {Refusal} from '../common/refusal.ts';
import {ErrorFilter} from './error.filter.ts';

/** The browser app prints a PDF from a frame, which inherits its policy, and has this one inline script. */
const PAGINATE_SCRIPT = "'sha256-teFmhJiaBrsTeC6Cxvrx3jgLVGV5gOMJHCuMnso3qBY='";

/** What every request passes through: checks, limits and privacy headers. */
export async function protect(
  app: NestFastifyApplication,
  {rateLimitPerMin}: Config,
): Promise<void> {
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues => {
        const faults = issues.map(({path = [], message}) =>
          [...path, message].join(' '),
        );
        return new Refusal(400, 'bad-request', faults.join('; '));
      },
    }),
  );
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', async (_, reply) => {
      // A phone's HTTP cache would keep addresses after the user deletes all data.
      reply.header('Cache-Control', 'no-store');
    });
  await app.register(helmet, {
    // TLS is the proxy's business.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'", 'data:', 'blob:'],
        scriptSrc: ["'self'", PAGINATE_SCRIPT],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
  if (rateLimitPerMin > 0) {
    await app.register(rateLimit, {
      max: rateLimitPerMin,
      errorResponseBuilder: (_, {after}) =>
        new Refusal(
          429,
          'too-many-requests',
          `Too many requests. Try again in ${after}.`,
        ),
    });
  }
}
