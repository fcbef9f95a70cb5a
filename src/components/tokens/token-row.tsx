import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {Icon} from '@app/components/ui/icon';
import {ListRow} from '@app/components/ui/list-row';
import {shortenAddress} from '@app/core/address';
import {TRX} from '@app/core/tokens/token';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {t} from '@app/i18n/i18n';
import {getSpamReasonLabel} from '@app/i18n/spam-reason-label';

import {TokenBadge} from './token-badge';
import {TokenIcon} from './token-icon';

export interface TokenListItem {
  id: string;
  /** `null` while the contract's metadata is unknown. */
  token: ClassifiedToken | null;
}

function getSubtitle(token: ClassifiedToken | null): string {
  if (token === null) {
    return t('tokens.reason.unidentified');
  }
  if (token.spamReason) {
    return getSpamReasonLabel(token.spamReason);
  }
  return token.isHidden ? t('tokens.reason.user') : token.name;
}

interface TokenRowProps extends TokenListItem {
  onPress: (tokenId: string) => void;
}

/** TRX has no contract and cannot be hidden, so its row opens nothing. */
export function TokenRow({id, token, onPress}: TokenRowProps) {
  const hasDetails = id !== TRX.id;
  return (
    <ListRow
      tile={<TokenIcon token={token ?? {id, symbol: '?'}} />}
      title={token?.symbol ?? shortenAddress(id)}
      titleBadge={
        token &&
        token.status !== 'verified' && <TokenBadge status={token.status} />
      }
      subtitle={getSubtitle(token)}
      trailing={
        hasDetails && (
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        )
      }
      onPress={hasDetails ? () => onPress(id) : undefined}
    />
  );
}
