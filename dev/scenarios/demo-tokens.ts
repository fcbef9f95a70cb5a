import type {Token} from '@app/core/tokens/token';
import {generateAddress} from '@dev/node/generated-values';

export const FAKE_USDT: Token = {
  id: generateAddress('fake usdt'),
  symbol: 'USDT',
  name: 'Tether USD',
  decimals: 6,
};

export const LINK_SPAM_TOKEN: Token = {
  id: generateAddress('link spam'),
  symbol: 'GIFT',
  name: 'Claim your airdrop at https://tron-gift.example',
  decimals: 6,
};

/** The third letter of the symbol and of the name is Cyrillic. */
export const LOOKALIKE_SPAM_TOKEN: Token = {
  id: generateAddress('lookalike spam'),
  symbol: 'TR\u0425',
  name: 'TR\u041eN',
  decimals: 6,
};

export const UNVERIFIED_TOKEN: Token = {
  id: generateAddress('unverified token'),
  symbol: 'GRDN',
  name: 'Garden Points',
  decimals: 8,
};
