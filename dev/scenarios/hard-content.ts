import type {Token} from '@app/core/tokens/token';
import {JST, USDD, USDT} from '@dev/node/default-tokens';
import {generateAddress} from '@dev/node/generated-values';
import {HOUR_MS} from '@dev/node/time-units';
import {seedWallet} from '@dev/seed-wallet';
import {SECOND_TEST_MNEMONIC, TEST_ADDRESS} from '@dev/test-credentials';

import {saveContacts} from './demo';
import {type ScenarioEnvironment, convertToBaseUnits} from './scenario';

const LONG_LABEL = 'Wolfeschlegelsteinhausenbergerdorff Fund';
const WIDE_LABEL = 'W'.repeat(40);
const EMOJI_LABEL = '👨‍👩‍👧‍👦 Holiday fund 🏝️🇯🇵';
const RIGHT_TO_LEFT_LABEL = 'محفظة التوفير للعائلة';
const LABELS = [LONG_LABEL, WIDE_LABEL, EMOJI_LABEL, RIGHT_TO_LEFT_LABEL];

/** The name holds a right-to-left override. */
const LONG_NAME_TOKEN: Token = {
  id: generateAddress('long name token'),
  symbol: 'VERYLONGTOKENSYMBOL',
  name: 'The \u202eextraordinarily long name of a community garden token',
  decimals: 18,
};

const TOKEN_AMOUNTS: [Token, string][] = [
  [USDT, '987654321098.765432'],
  [USDD, '0.000000000000000001'],
  [JST, '123456789012.123456789012345678'],
  [LONG_NAME_TOKEN, '999999999999999999999999.5'],
];

export async function loadHardContent(environment: ScenarioEnvironment) {
  const {node, services} = environment;
  await seedWallet(services, {
    walletName: LONG_LABEL,
    addressNames: [WIDE_LABEL, EMOJI_LABEL, RIGHT_TO_LEFT_LABEL],
  });
  await seedWallet(services, {
    mnemonic: SECOND_TEST_MNEMONIC,
    walletName: RIGHT_TO_LEFT_LABEL,
  });
  await saveContacts(
    environment,
    Object.fromEntries(LABELS.map(label => [label, generateAddress(label)])),
  );

  node.addToken(LONG_NAME_TOKEN);
  node.fundTrx(TEST_ADDRESS, convertToBaseUnits('123456789012.345678'));
  node.setStake(TEST_ADDRESS, 'energy', convertToBaseUnits('9876543210'));
  TOKEN_AMOUNTS.forEach(([token, amount], index) =>
    node.fundToken(TEST_ADDRESS, token.id, convertToBaseUnits(amount, token), {
      senderAddress: generateAddress(LABELS[index]!),
      timeMs: node.blocks.getHeadTimeMs() - (index + 1) * HOUR_MS,
    }),
  );
  node.addPastTransaction({
    operation: {
      type: 'transfer',
      ownerAddress: TEST_ADDRESS,
      recipientAddress: generateAddress(WIDE_LABEL),
      amountSun: convertToBaseUnits('100000000000'),
      memo: `${LABELS.join(' ')} <b>markup</b> https://memo.example`,
    },
    feeSun: 1_000_000n,
  });
}
