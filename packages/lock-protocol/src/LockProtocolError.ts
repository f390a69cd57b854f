type LockProtocolErrorCode =
  /** The bytes do not follow the format. */
  | 'malformed_message'
  | 'unsupported_version'
  /** A signature or an authentication tag does not match. */
  | 'authentication_failed'
  /** The lock refused without authenticating its reply, so the refusal proves nothing. */
  | 'request_refused'
  | 'unexpected_response'
  | 'disconnected'
  | 'aborted';

export class LockProtocolError extends Error {
  readonly code: LockProtocolErrorCode;

  constructor(code: LockProtocolErrorCode, message: string) {
    super(message);
    this.name = 'LockProtocolError';
    this.code = code;
  }
}

/** Returns null if `parse` refuses its input. Any other error is a defect and propagates. */
export function parseOrNull<Value>(parse: () => Value): Value | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof LockProtocolError) return null;
    throw error;
  }
}
