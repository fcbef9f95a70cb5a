import {Avatar} from '@app/components/ui/avatar';
import {MAINNET_ID, NILE_ID} from '@app/core/chain/network';
import type {Token} from '@app/core/tokens/token';
import {getVerifiedTokens} from '@app/core/tokens/verified-tokens';
import {SIZES} from '@app/theme/metrics';
import logos from '@assets/tokens/logos.json';

import {TokenLogo} from './token-logo';

/** A wrapped, bridged or superseded token has the logo of its original. */
const LOGOS_BY_SYMBOL = new Map(
  Object.entries({
    ...logos,
    WTRX: logos.TRX,
    ETHB: logos.ETH,
    USDDOLD: logos.USDD,
  }),
);

/** Looked up by contract, because any contract can declare a verified token's symbol. */
const LOGOS_BY_TOKEN_ID = new Map(
  [MAINNET_ID, NILE_ID]
    .flatMap(networkId => getVerifiedTokens(networkId))
    .map(({id, symbol}) => [id, LOGOS_BY_SYMBOL.get(symbol)]),
);

interface TokenIconProps {
  token: Pick<Token, 'id' | 'symbol'>;
  size?: number;
}

/** The logo of a verified contract, or a grey monogram. It is decorative. */
export function TokenIcon({token, size = SIZES.rowTile}: TokenIconProps) {
  const logo = LOGOS_BY_TOKEN_ID.get(token.id);
  if (logo === undefined) {
    return <Avatar name={token.symbol} size={size} shape="circle" />;
  }
  return <TokenLogo xml={logo} size={size} />;
}
