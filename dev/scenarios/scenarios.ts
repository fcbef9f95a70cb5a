import type {NodeFaults} from '@dev/node/node-faults';
import {HOUR_MS} from '@dev/node/time-units';

import {
  addForeignKey,
  addPendingTransfer,
  addTokensOnly,
  addTokensWithoutTrx,
  blacklistAddress,
  changePermissions,
  fundSelectedAddress,
  fundTestMnemonic,
} from './account-scenarios';
import {addDemoChainData, loadDemo} from './demo';
import {loadHardContent} from './hard-content';
import {
  addLargeStake,
  addLongHistory,
  addManyContacts,
  addManySpamTokens,
  addManyWallets,
} from './large-data';
import {
  type Scenario,
  type ScenarioEnvironment,
  ensureWallet,
} from './scenario';

const SLOW_LATENCY_MS = 4000;
/** Longer than any screenshot or test takes, so loading states stay until the app's timeout. */
const STALLED_LATENCY_MS = HOUR_MS;

function combineScenarios(...scenarios: Scenario[]): Scenario {
  return async environment => {
    for (const scenario of scenarios) {
      await scenario(environment);
    }
  };
}

function createFaultScenario(faults: Partial<NodeFaults>): Scenario {
  return ({node}) => Object.assign(node.faults, faults);
}

/** docs/preview.md describes each one. */
const SCENARIOS = {
  funded: fundTestMnemonic,
  'demo-chain': addDemoChainData,

  'empty-wallet': ensureWallet,
  'funded-wallet': fundSelectedAddress,
  demo: loadDemo,
  'no-trx': addTokensWithoutTrx,
  unactivated: addTokensOnly,
  'permission-changed': changePermissions,
  'foreign-key': addForeignKey,
  'pending-transfer': addPendingTransfer,
  blacklisted: blacklistAddress,
  'hard-content': loadHardContent,

  'many-wallets': addManyWallets,
  'many-contacts': addManyContacts,
  'many-tokens': addManySpamTokens,
  'long-history': addLongHistory,
  'large-stake': addLargeStake,
  large: combineScenarios(
    addManyWallets,
    fundSelectedAddress,
    addManyContacts,
    addManySpamTokens,
    addLongHistory,
    addLargeStake,
  ),

  slow: createFaultScenario({latencyMs: SLOW_LATENCY_MS}),
  stalled: createFaultScenario({latencyMs: STALLED_LATENCY_MS}),
  unreachable: createFaultScenario({outage: 'unreachable'}),
  'rate-limited': createFaultScenario({outage: 'rateLimited'}),
  'node-error': createFaultScenario({outage: 'errorReply'}),
  'index-down': createFaultScenario({
    interceptor: ({path}, respond) =>
      path.startsWith('/v1/') ? new Response('', {status: 503}) : respond(),
  }),
  'node-behind': ({node}) => {
    node.blocks.headLagMs = HOUR_MS;
  },
  refusing: createFaultScenario({broadcast: 'refused'}),
  'reply-lost': createFaultScenario({broadcast: 'replyLost'}),
  dropping: createFaultScenario({broadcast: 'dropped'}),
  healthy: ({node}) => node.clearFaults(),

  offline: ({device}) => device.connectivity.setValue(false),
  online: ({device}) => device.connectivity.setValue(true),
  'camera-denied': ({device}) => {
    device.cameraPermission = 'denied';
  },
  'no-biometrics': ({device}) => {
    device.biometrics.biometryType = null;
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

/** Parses a comma-separated list. Throws on an unknown name. */
export function parseScenarioNames(text: string): ScenarioName[] {
  return text
    .split(',')
    .filter(name => name !== '')
    .map(name => {
      if (!isScenarioName(name)) {
        const names = Object.keys(SCENARIOS).join(', ');
        throw new Error(
          `scenario "${name}" is unknown, expected one of: ${names}`,
        );
      }
      return name;
    });
}

/** Applies the scenarios in order. One that writes to the device must run before the app starts. */
export async function applyScenarios(
  environment: ScenarioEnvironment,
  ...names: ScenarioName[]
): Promise<void> {
  await combineScenarios(...names.map(name => SCENARIOS[name]))(environment);
}
