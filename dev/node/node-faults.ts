import type {NodeRequest} from './node-request';

/**
 * Wraps a request. `respond` runs it on the node; without that call, the node
 * never sees it. A throw is a network error.
 */
export type RequestInterceptor = (
  request: NodeRequest,
  respond: () => Response,
) => Response | Promise<Response>;

/** Each fault lasts until its field is set back. */
export interface NodeFaults {
  /** Delays each request with `setTimeout`. Above 10 s, the app's requests time out. */
  latencyMs: number;
  /** `rateLimited` is HTTP 429. `errorReply` is `{"Error"}` with HTTP 200. */
  outage: 'unreachable' | 'rateLimited' | 'errorReply' | null;
  /**
   * `refused` answers with `refusal`. `replyLost` applies the transaction and
   * then fails the request. `dropped` answers with success and applies nothing.
   */
  broadcast: 'refused' | 'replyLost' | 'dropped' | null;
  refusal: {code: string; message: string};
  interceptor: RequestInterceptor | null;
}

export function createDefaultFaults(): NodeFaults {
  return {
    latencyMs: 0,
    outage: null,
    broadcast: null,
    refusal: {code: 'SERVER_BUSY', message: 'Server busy.'},
    interceptor: null,
  };
}
