import {handleBroadcast} from './broadcast';
import type {ChainState} from './chain-state';
import {handleIndexRequest} from './index-endpoints';
import {createJsonResponse} from './json-reply';
import type {NodeFaults} from './node-faults';
import {type NodeRequest, readParameter} from './node-request';
import {WALLET_ENDPOINTS} from './wallet-endpoints';

const BROADCAST_PATH = '/wallet/broadcasthex';
const WALLET_PATH_PATTERN = /^\/wallet(?:solidity)?\/(\w+)$/;

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** java-tron reports an exception with HTTP 200. */
function createWalletResponse(computeBody: () => object): Response {
  try {
    return createJsonResponse(computeBody());
  } catch (error) {
    return createJsonResponse({Error: String(error)});
  }
}

function routeRequest(
  state: ChainState,
  faults: NodeFaults,
  request: NodeRequest,
): Response {
  if (request.path.startsWith('/v1/')) {
    return handleIndexRequest(state, request);
  }
  if (request.path === BROADCAST_PATH) {
    const signedHex = readParameter(request, 'transaction');
    return createWalletResponse(() =>
      handleBroadcast(state, faults, signedHex),
    );
  }
  const [, name = ''] = WALLET_PATH_PATTERN.exec(request.path) ?? [];
  const endpoint = WALLET_ENDPOINTS[name];
  return endpoint
    ? createWalletResponse(() => endpoint(state, request))
    : new Response('<h2>HTTP ERROR 405</h2>', {status: 405});
}

/** Throws, as `fetch` rejects, when a fault cuts the connection. */
export function handleRequest(
  state: ChainState,
  faults: NodeFaults,
  request: NodeRequest,
): Response {
  switch (faults.outage) {
    case 'unreachable':
      throw createNetworkError();
    case 'rateLimited':
      return createJsonResponse({Error: 'request rate exceeded'}, 429);
    case 'errorReply':
      return createJsonResponse({Error: 'lack of computing resources'});
  }
  const response = routeRequest(state, faults, request);
  if (request.path === BROADCAST_PATH && faults.broadcast === 'replyLost') {
    throw createNetworkError();
  }
  return response;
}
