import type {ChainClient} from '@app/services/chain/chain-client';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import type {FetchInit} from '@app/services/chain/http-transport';
import {MAINNET_CONFIG} from '@app/services/chain/network-config';
import {FakeClock} from '@dev/fakes/fake-clock';

/** JSON, the exact text of a body, or a whole response. */
export type StubReply = object | string | Response;

export interface StubRequest extends FetchInit {
  url: URL;
}

/** The production client over a `fetch` that answers with `getReply`. */
export function createStubChainClient(
  getReply: (
    request: StubRequest,
    index: number,
  ) => StubReply | Promise<StubReply>,
  config = MAINNET_CONFIG,
): {client: ChainClient; clock: FakeClock; requests: StubRequest[]} {
  const clock = new FakeClock();
  const requests: StubRequest[] = [];
  const client = createHttpChainClient({
    config,
    clock,
    async fetch(url, init) {
      const request = {...init, url: new URL(url)};
      requests.push(request);
      const reply = await getReply(request, requests.length - 1);
      if (reply instanceof Response) {
        return reply;
      }
      return new Response(
        typeof reply === 'string' ? reply : JSON.stringify(reply),
      );
    },
  });
  return {client, clock, requests};
}

/** The production client over a node that gives `reply` to every request. */
export function createClientWithReply(reply: object | string): ChainClient {
  return createStubChainClient(() => reply).client;
}

export function createBlockReply(timestampMs: number): object {
  return {
    blockID: '0000000000000032'.padEnd(64, 'a'),
    block_header: {raw_data: {number: 50, timestamp: timestampMs}},
  };
}
