import {ScrollView, StyleSheet} from 'react-native';

import {TokenIcon} from '@app/components/tokens/token-icon';
import {Chip} from '@app/components/ui/chip';
import type {Token} from '@app/core/tokens/token';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

const ICON_SIZE = 18;

interface AssetChipsProps {
  tokens: readonly Token[];
  /** `null` selects every asset. */
  selectedTokenId: string | null;
  onSelect: (tokenId: string | null) => void;
}

export function AssetChips({
  tokens,
  selectedTokenId,
  onSelect,
}: AssetChipsProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('history.assetFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.content}>
      <Chip
        label={t('history.allAssets')}
        isSelected={selectedTokenId === null}
        onPress={() => onSelect(null)}
      />
      {tokens.map(token => (
        <Chip
          key={token.id}
          label={token.symbol}
          leading={<TokenIcon token={token} size={ICON_SIZE} />}
          isSelected={token.id === selectedTokenId}
          onPress={() => onSelect(token.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 0, flexShrink: 0},
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
});
