import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Icon} from '@app/components/ui/icon';
import {IconButton} from '@app/components/ui/icon-button';
import {ROW_STYLES} from '@app/components/ui/row-styles';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import {WalletThumbnail} from '@app/components/ui/wallet-thumbnail';
import {shortenAddress} from '@app/core/address';
import type {WalletAddress} from '@app/core/keys/wallet';
import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

/** A longer total is set smaller, so that 13 digits stay on one line at 320 points. */
const MAX_FULL_SIZE_TOTAL_LENGTH = 16;
/** A narrower screen has no room for a six-digit total beside the labels, so all its rows stack. */
const MIN_INLINE_SCREEN_WIDTH = 375;

export interface WalletAddressRowProps {
  address: WalletAddress;
  colorIndex: number;
  /** `null` until the address has been opened once. */
  totalText: string | null;
  /** The first row draws the top of the wallet's panel. */
  isFirst: boolean;
  isSelected: boolean;
  onSelect: () => void;
  onRename: () => void;
}

export function WalletAddressRow({
  address: {name, base58},
  colorIndex,
  totalText,
  isFirst,
  isSelected,
  onSelect,
  onRename,
}: WalletAddressRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked =
    useSafeAreaFrame().width < MIN_INLINE_SCREEN_WIDTH || isLargeText;
  return (
    <View style={[styles.row, isFirst && styles.firstRow]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={[ROW_STYLES.listRow, styles.option]}>
        <View>
          <WalletThumbnail colorIndex={colorIndex} />
          {isSelected && (
            <View style={styles.checkMark}>
              <Icon icon={Check} color="onAccent" size={13} strokeWidth={3.2} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <View style={[styles.labels, isStacked && styles.fullLine]}>
            <Text
              weight="semibold"
              align="left"
              color={isSelected ? 'accent' : 'textPrimary'}
              numberOfLines={isLargeText ? 2 : 1}>
              {name}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {shortenAddress(base58)}
            </Text>
          </View>
          {totalText !== null && (
            <Text
              variant={
                totalText.length > MAX_FULL_SIZE_TOTAL_LENGTH
                  ? 'caption'
                  : 'body'
              }
              weight="medium"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.total}>
              {totalText}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        label={t('wallets.rename.action', {name})}
        color="textSecondary"
        size={16}
        onPress={onRename}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: 6,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
  option: {flex: 1},
  checkMark: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2.5,
    borderWidth: 2,
    borderRadius: 11,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  // A total that leaves the labels less than their basis wraps below them.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  labels: {flexGrow: 1, flexBasis: 96, minWidth: 0, gap: 1},
  fullLine: {flexBasis: '100%'},
  total: {maxWidth: '100%'},
}));
