import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo} from 'react';

import {TokenIcon} from '@app/components/tokens/token-icon';
import {Chip} from '@app/components/ui/chip';
import {Icon} from '@app/components/ui/icon';
import type {Token} from '@app/core/tokens/token';
import {t} from '@app/i18n/i18n';

interface TokenChipProps {
  token: Token;
  onPress: () => void;
}

export const TokenChip = memo(function TokenChipView({
  token,
  onPress,
}: TokenChipProps) {
  return (
    <Chip
      label={token.symbol}
      aria-label={t('send.asset.change', {symbol: token.symbol})}
      leading={<TokenIcon token={token} size={20} />}
      trailing={<Icon icon={ChevronDown} size={16} />}
      onPress={onPress}
    />
  );
});
