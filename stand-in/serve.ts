import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {z} from 'zod';
import {badQuery, PortalError} from './portal/portal-error.ts';
import {Portal, type Answer, type PortalOptions} from './portal/portal.ts';

export type SampleCity = {url: string; portal: Portal; stop(): void};

const controlSchema = z.object({
  id: z.string(),
  fault: z
    .object({delayMs: z.number(), hang: z.boolean(), status: z.int()})
    .partial()
    .optional(),
  add: z.array(z.record(z.string(), z.unknown())).optional(),
});

async function control(
  portal: Portal,
  request: IncomingMessage,
): Promise<Answer> {
  const {id, fault, add} = controlSchema.parse(await json(request));
  portal.faults[id] = fault;
  if (add) {
    portal.dataset(id).add(add);
  }
  return {contentType: 'application/json', body: '{}'};
}

async function answer(
  portal: Portal,
  request: IncomingMessage,
): Promise<Answer> {
  const url = new URL(request.url ?? '/', 'http://127.0.0.1');
  if (request.method === 'POST' && url.pathname === '/_control') {
    return control(portal, request);
  }
  const route = portal.route(url);
  portal.requests.push({id: route.id, url});
  const {delayMs, hang, status, body} =
    portal.faults[route.id] ?? portal.faults['*'] ?? {};
  await (hang ? once(request.socket, 'close') : delayMs && sleep(delayMs));
  if (status) {
    throw new PortalError(status, 'internal-error', 'Failing on request');
  }
  return body === undefined
    ? route.answer()
    : {contentType: 'text/plain', body};
}

/** Serves the sample city on loopback, in the protocol of NYC Open Data. */
export async function serveSampleCity(
  options: PortalOptions = {},
  port = 0,
): Promise<SampleCity> {
  const portal = new Portal(options);
  const server = createServer(
    {keepAliveTimeout: 60_000},
    async (request, response) => {
      try {
        const {contentType, body} = await answer(portal, request);
        response.writeHead(200, {'Content-Type': contentType}).end(body);
      } catch (error) {
        const {status, errorCode, message} =
          error instanceof PortalError
            ? error
            : badQuery('malformed', String(error));
        response
          .writeHead(status, {'Content-Type': 'application/json'})
          .end(JSON.stringify({errorCode, message}));
      }
    },
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    portal,
    stop: () => server.close().closeAllConnections(),
  };
}
