import {apiErrorSchema, REQUEST_TIMEOUT_MS} from '@city/contract';
import {onlineManager} from '@tanstack/react-query';
import axios, {CanceledError, isAxiosError, type AxiosInstance} from 'axios';
import axiosRetry from 'axios-retry';
import {AppState} from 'react-native';
import type {z} from 'zod';
import {noAnswer} from '../../common/wording';
import {SERVER_IS_SAFE, SERVER_URL} from '../../config/serverUrl';
import {requestTicket} from './abandonRequests';

/** `offline` also stands for a server that cannot be reached. */
type FailureKind = 'offline' | 'timeout' | 'refused' | 'unreadable';

/** Its message is fit to show. */
export class RequestFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

export const isOfflineFailure = (error: unknown): boolean =>
  error instanceof RequestFailure && error.kind === 'offline';

export type ApiRequest<T> = {
  path: string;
  params?: object;
  schema: z.ZodType<T>;
};

export const http: AxiosInstance = axios.create({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: {clarifyTimeoutError: true},
});

// A connection that breaks, as when one of several servers dies, gets one more try.
// Not in the background: the retry waits on a timer, which Android holds until the app is opened.
axiosRetry(http, {
  retries: 1,
  retryCondition: ({code}) =>
    code === 'ERR_NETWORK' && AppState.currentState !== 'background',
});

const offline = (): RequestFailure =>
  new RequestFailure('offline', noAnswer(onlineManager.isOnline()));

function explain(error: unknown): RequestFailure {
  if (!isAxiosError(error)) {
    return new RequestFailure(
      'unreadable',
      'The answer could not be read. The app may need an update.',
    );
  }
  if (error.response) {
    const {code, message} =
      apiErrorSchema.safeParse(error.response.data).data ?? {};
    // A gateway's own error page means that our server is down behind it.
    return message ? new RequestFailure('refused', message, code) : offline();
  }
  return error.code === 'ETIMEDOUT'
    ? new RequestFailure('timeout', 'The answer took too long.')
    : offline();
}

export async function get<T>(
  {path, params, schema}: ApiRequest<T>,
  signal?: AbortSignal,
): Promise<{value: T; headers: Record<string, unknown>}> {
  if (!SERVER_IS_SAFE) {
    throw new RequestFailure(
      'refused',
      'This build needs an https address in API_URL.',
    );
  }
  if (!onlineManager.isOnline()) {
    throw offline();
  }
  const ticket = requestTicket();
  try {
    const {data, headers} = await http.get<unknown>(path, {params, signal});
    if (ticket.abandoned) {
      throw new CanceledError();
    }
    return {value: schema.parse(data), headers};
  } catch (error) {
    throw explain(error);
  }
}
