import {generateAddress} from '@dev/node/generated-values';
import {TEST_ADDRESS} from '@dev/test-credentials';

export const DEMO_ADDRESSES = {
  /** Indices 0 to 2 of `TEST_MNEMONIC`. */
  everyday: TEST_ADDRESS,
  savings: 'TSeJkUh4Qv67VNFwY8LaAxERygNdy6NQZK',
  shop: 'TYJPRrdB5APNeRs4R7fYZSwW3TcrTKw2gx',
  /** Index 0 of `SECOND_TEST_MNEMONIC`. */
  family: 'TUJ2YbSDGtCqzRz7quPQidRCMC98jDAPXc',

  landlord: 'TYJhGnguSCQQhNXmiGPPovLzvLffqEQ9BJ',
  /** Shares its first 6 and last 4 characters with `landlord`. */
  landlordLookalike: 'TYJhGneA1VmBSfc6RnM49Vxq5hxiqJQ9BJ',
  client: generateAddress('client'),
  exchange: generateAddress('exchange'),
  maria: generateAddress('maria'),
  mum: generateAddress('mum'),
  supplier: generateAddress('supplier'),
  /** A counterparty that is not a contact. */
  stranger: generateAddress('stranger'),
  attacker: generateAddress('attacker'),
  swapContract: generateAddress('swap contract'),
};
