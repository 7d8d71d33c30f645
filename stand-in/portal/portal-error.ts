export class PortalError extends Error {
  readonly status: number;
  readonly errorCode: string;

  constructor(status: number, errorCode: string, message: string) {
    super(message);
    this.status = status;
    this.errorCode = errorCode;
  }
}

export const badQuery = (kind: string, message: string): PortalError =>
  new PortalError(400, `query.soql.${kind}`, message);
