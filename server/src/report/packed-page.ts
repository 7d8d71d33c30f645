import {gunzipSync, gzipSync} from 'node:zlib';
import type {ReportPart} from '@city/contract';

/** A page of a report as it is sent: JSON, gzipped. */
export type PackedPage = Uint8Array;

/** In this thread: a page sent to another would wait behind the report's other requests. */
export const pack = (page: ReportPart): PackedPage =>
  // zlib returns a view of a larger buffer, all of which a cache would keep alive.
  new Uint8Array(gzipSync(JSON.stringify(page)));

export const unpack = (page: PackedPage): ReportPart =>
  JSON.parse(String(gunzipSync(page)));
