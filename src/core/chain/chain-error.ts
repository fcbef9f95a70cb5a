export type ChainErrorCode =
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  /** An HTTP error status, or `{"Error": …}` with status 200. */
  | 'nodeError'
  /** Not JSON, truncated, oversized, or rejected by its schema. */
  | 'invalidReply'
  /** The node's head block is too old for its state to be trusted. */
  | 'nodeBehind';

/** A failed node request. `message` is for developers; i18n turns `code` into user text. */
export class ChainError extends Error {
  readonly code: ChainErrorCode;

  constructor(code: ChainErrorCode, message: string) {
    super(message);
    this.name = 'ChainError';
    this.code = code;
  }
}
