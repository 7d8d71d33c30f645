import {OUTSIDE_CITY_MESSAGE} from '@city/contract';

/** An answer of `{code, message}` with a 4xx or 5xx status. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const outsideCity = (): Refusal =>
  new Refusal(422, 'outside-city', OUTSIDE_CITY_MESSAGE);
