import {ListRow} from '@app/components/ui/list-row';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';

import {TokenBadge} from './token-badge';
import {TokenIcon} from './token-icon';

/** A token's logo, symbol, status and name. */
export function TokenSummary({token}: {token: ClassifiedToken}) {
  return (
    <ListRow
      tile={<TokenIcon token={token} />}
      title={token.symbol}
      titleBadge={<TokenBadge status={token.status} />}
      subtitle={token.name}
    />
  );
}
