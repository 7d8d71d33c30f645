import {STATUS_CODES} from 'node:http';
import type {ApiError} from '@city/contract';
import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {Refusal} from '../common/refusal.ts';

/** Gives every error the form `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly log = new Logger('Http');

  catch(error: Error & {statusCode?: number}, host: ArgumentsHost): void {
    const {status, code, message} =
      error instanceof Refusal ? error : this.explain(error);
    host
      .switchToHttp()
      .getResponse<FastifyReply>()
      .status(status)
      .send({code, message} satisfies ApiError);
  }

  private explain(error: Error & {statusCode?: number}): Refusal {
    const status =
      error instanceof HttpException
        ? error.getStatus()
        : (error.statusCode ?? 500);
    if (status >= 500) {
      // A message can quote what was asked, so only the place in the code is logged.
      const frames = error.stack
        ?.split('\n')
        .filter(line => /^\s+at /.test(line));
      this.log.error([error.name, ...(frames ?? [])].join('\n'));
    }
    const reason = STATUS_CODES[status] ?? 'Error';
    return new Refusal(
      status,
      reason.toLowerCase().replaceAll(' ', '-'),
      reason,
    );
  }
}
