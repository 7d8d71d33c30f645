import {
  addressSchema,
  NO_MATCH_HEADER,
  noMatchSchema,
  type Address,
  type NoMatch,
} from '@city/contract';
import {get} from './client';

export type Suggestions = {addresses: Address[]; noMatch?: NoMatch};

export async function findAddresses(
  text: string,
  signal: AbortSignal,
): Promise<Suggestions> {
  const {value, headers} = await get(
    {path: '/geocode', params: {q: text}, schema: addressSchema.array()},
    signal,
  );
  return {
    addresses: value,
    noMatch: noMatchSchema.safeParse(headers[NO_MATCH_HEADER]).data,
  };
}
