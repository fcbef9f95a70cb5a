// Needs internet access. It only reads, and exits with 1 when the chain
// disagrees with a bundled token or feed.
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {MAINNET_CONFIG} from '@app/services/chain/network-config';

import {runMainnetChecks} from './mainnet-checks';

async function printChecks(): Promise<void> {
  const chainClient = createHttpChainClient({
    config: MAINNET_CONFIG,
    fetch,
    clock: {
      getWallTimeMs: () => Date.now(),
      getMonotonicTimeMs: () => performance.now(),
    },
  });
  for await (const {subject, problems} of runMainnetChecks(chainClient)) {
    if (problems.length === 0) {
      console.log(`ok    ${subject}`);
    } else {
      console.log(`FAIL  ${subject}: ${problems.join('; ')}`);
      process.exitCode = 1;
    }
  }
}

void printChecks();
