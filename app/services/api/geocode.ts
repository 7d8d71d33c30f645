import {
  addressSchema,
  MISSING_PART_HEADER,
  missingPartSchema,
  NO_MATCH_HEADER,
  noMatchSchema,
  type Address,
  type MissingPart,
  type NoMatch,
  type Point,
} from '@city/contract';
import {get} from './client';

export type EmptyReason = NoMatch | MissingPart;
export type Suggestions = {addresses: Address[]; noMatch?: EmptyReason};

export async function findAddresses(
  text: string,
  signal?: AbortSignal,
): Promise<Suggestions> {
  const {value, headers} = await get(
    {path: '/geocode', params: {q: text}, schema: addressSchema.array()},
    signal,
  );
  return {
    addresses: value,
    noMatch:
      missingPartSchema.safeParse(headers[MISSING_PART_HEADER]).data ??
      noMatchSchema.safeParse(headers[NO_MATCH_HEADER]).data,
  };
}

/** Outside the city, or with no address near, it throws a `RequestFailure` whose message says so. */
export async function findNearestAddress({lat, lon}: Point): Promise<Address> {
  const {value} = await get({
    path: '/geocode/reverse',
    params: {lat, lon},
    schema: addressSchema,
  });
  return value;
}
