import Decimal from 'decimal.js';
import {View} from 'react-native';

import {TokenIcon} from '@app/components/tokens/token-icon';
import {Text} from '@app/components/ui/text';
import {formatSignedAmount} from '@app/core/amount-format';
import type {AssetFlows} from '@app/core/insights/insights';
import {formatSignedFiat} from '@app/core/prices/fiat';
import type {FiatCurrency} from '@app/core/prices/price';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

const ICON_SIZE = 32;

interface AssetFlowRowProps {
  asset: AssetFlows;
  currency: FiatCurrency;
  areBalancesHidden: boolean;
}

/** An asset with no price is shown in its own units. */
function formatFlows({asset, currency, areBalancesHidden}: AssetFlowRowProps) {
  const {token, inBaseUnits, outBaseUnits, values} = asset;
  if (areBalancesHidden) {
    return {
      inValue: t('common.hiddenAmount'),
      outValue: t('common.hiddenAmount'),
    };
  }
  if (values) {
    return {
      inValue: formatSignedFiat(values.inValue, currency),
      outValue: formatSignedFiat(values.outValue.negated(), currency),
    };
  }
  return {
    inValue: `${formatSignedAmount(inBaseUnits, token.decimals)} ${token.symbol}`,
    outValue: `${formatSignedAmount(-outBaseUnits, token.decimals)} ${token.symbol}`,
  };
}

export function AssetFlowRow(props: AssetFlowRowProps) {
  const styles = useStyles();
  const {token, inBaseUnits, outBaseUnits} = props.asset;
  const texts = formatFlows(props);
  const inShare = new Decimal(inBaseUnits.toString())
    .div((inBaseUnits + outBaseUnits).toString())
    .toNumber();
  return (
    <View
      accessible
      role="group"
      aria-label={t('insights.asset', {symbol: token.symbol, ...texts})}
      style={styles.row}>
      <TokenIcon token={token} size={ICON_SIZE} />
      <View style={styles.body}>
        <View style={styles.figures}>
          <Text
            maxFontSizeMultiplier={1.5}
            variant="secondary"
            weight="medium"
            color={inBaseUnits > 0n ? 'accent' : 'textSecondary'}
            style={styles.figure}>
            {texts.inValue}
          </Text>
          <Text
            maxFontSizeMultiplier={1.5}
            variant="secondary"
            weight="medium"
            color={outBaseUnits > 0n ? 'textPrimary' : 'textSecondary'}
            align="right"
            style={styles.figure}>
            {texts.outValue}
          </Text>
        </View>
        <View style={styles.bar}>
          {inBaseUnits > 0n && (
            <View
              style={[styles.segment, styles.inSegment, {flexGrow: inShare}]}
            />
          )}
          {outBaseUnits > 0n && (
            <View style={[styles.segment, {flexGrow: 1 - inShare}]} />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  body: {flex: 1, gap: SPACING.xs},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  figure: {flexGrow: 1, maxWidth: '100%'},
  bar: {flexDirection: 'row', gap: 2},
  segment: {
    minWidth: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.textDisabled,
  },
  inSegment: {backgroundColor: colors.chartPrimary},
}));
