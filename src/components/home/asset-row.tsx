import {TokenBadge} from '@app/components/tokens/token-badge';
import {TokenIcon} from '@app/components/tokens/token-icon';
import {ListRow} from '@app/components/ui/list-row';
import {Text} from '@app/components/ui/text';
import {formatRoundedAmount} from '@app/core/amount-format';
import {
  formatFiat,
  formatPrice,
  formatSignedPercent,
  getChangeDirection,
} from '@app/core/prices/fiat';
import type {FiatCurrency} from '@app/core/prices/price';
import type {Asset} from '@app/core/tokens/portfolio';
import {maskAmount} from '@app/i18n/mask-amount';
import {CHANGE_COLORS} from '@app/theme/colors';

const EN_SPACE = '\u2002';

interface AssetRowProps {
  asset: Asset;
  currency: FiatCurrency;
  areBalancesHidden: boolean;
  onPress: () => void;
}

export function AssetRow({
  asset,
  currency,
  areBalancesHidden,
  onPress,
}: AssetRowProps) {
  const {token, amountBaseUnits, price, value} = asset;
  const priceLine = price && (
    <>
      {formatPrice(price.value, currency)}
      {EN_SPACE}
      {price.change24hPercent && (
        <Text
          variant="secondary"
          color={CHANGE_COLORS[getChangeDirection(price.change24hPercent)]}>
          {formatSignedPercent(price.change24hPercent)}
        </Text>
      )}
    </>
  );
  return (
    <ListRow
      tile={<TokenIcon token={token} />}
      title={token.symbol}
      titleBadge={
        token.status !== 'verified' && <TokenBadge status={token.status} />
      }
      subtitle={priceLine ?? token.name}
      value={maskAmount(
        formatRoundedAmount(amountBaseUnits, token.decimals),
        areBalancesHidden,
      )}
      subvalue={value && !areBalancesHidden && formatFiat(value, currency)}
      onPress={onPress}
    />
  );
}
