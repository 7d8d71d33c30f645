import assert from 'node:assert/strict';
import {after} from 'node:test';
import {PART_SCHEMAS} from '@city/contract';
import {launch} from '../../../stand-in/launch.ts';
import {until} from './until.ts';

/**
 * The built server on a tiny city: only the rows given, unless `empty` is false.
 * It stops with the test, or the file, that started it.
 */
export async function startApi({ready = true, ...options} = {}) {
  const api = await launch({empty: true, ...options});
  after(() => api.stop());
  if (ready) {
    await api.ready();
  }

  async function get(path, params = {}) {
    const query = new URLSearchParams(
      Object.entries(params).filter(([, value]) => value !== undefined),
    );
    const response = await fetch(`${api.url}${path}?${query}`);
    return {
      status: response.status,
      headers: response.headers,
      body: await response.json(),
    };
  }

  /** A part that must succeed and must fit the contract. */
  async function report(kind, {lat, lon, bbl, bin}, offset) {
    const {status, body} = await get(`/report/${kind}`, {
      lat,
      lon,
      bbl,
      bin,
      offset,
    });
    assert.equal(status, 200, `${JSON.stringify(body)}\n${api.output()}`);
    return PART_SCHEMAS[kind].parse(body);
  }

  return {...api, get, report};
}

/** A server whose first load of a dataset never ends, so that it has to ask live. */
export async function withoutCopy(id, ownRows) {
  const server = await startApi({
    rows: {[id]: ownRows},
    faults: {[id]: {hang: true}},
    ready: false,
  });
  await until(() => server.portal.requests.some(asked => asked.id === id));
  server.portal.faults[id] = undefined;
  return server;
}
