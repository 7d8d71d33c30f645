export type FailureKind =
  'timeout' | 'unreachable' | 'busy' | 'refused' | 'changed' | 'incomplete';

/** Why a source gave no usable answer. The message never holds a query, so it can be logged. */
export class SourceError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
  ) {
    super(message);
  }
}
