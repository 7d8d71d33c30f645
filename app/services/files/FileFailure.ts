const MESSAGES = {
  full: 'This phone’s storage is full. Free some space and try again.',
  slow: 'The PDF took too long to make.',
  unmade: 'The file could not be made.',
  unshared: 'The share sheet could not be opened. Please try again.',
};

/** Its message is fit to show. */
export class FileFailure extends Error {
  constructor(readonly kind: keyof typeof MESSAGES) {
    super(MESSAGES[kind]);
  }

  static of(error: unknown): FileFailure {
    return error instanceof FileFailure ? error : new FileFailure('unmade');
  }
}
