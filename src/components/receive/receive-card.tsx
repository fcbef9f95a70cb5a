import {View} from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Skeleton} from '@app/components/ui/skeleton';
import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {WalletCard} from '@app/components/ui/wallet-card';
import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';
import {createThemedStyles} from '@app/theme/themed-styles';

/** An address at error correction level H is 33 modules wide. */
const MODULE_COUNT = 33;
const QUIET_ZONE_MODULE_COUNT = 4;
/** The width of a typical address, in multiples of the font size. */
const ADDRESS_WIDTH_RATIO = 22.5;
const MAX_ADDRESS_FONT_SIZE = 14;

interface ReceiveCardProps {
  colorIndex: number;
  name: string;
  /** `null` while the address is being checked. */
  address: string | null;
}

/** The code holds the bare address, because exchanges and wallets disagree on URI schemes. */
export function ReceiveCard({colorIndex, name, address}: ReceiveCardProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const moduleSize = useIsCompactHeight() ? 4 : 6;
  const quietZone = QUIET_ZONE_MODULE_COUNT * moduleSize;
  const codeSize = MODULE_COUNT * moduleSize;
  const tileSize = codeSize + 2 * quietZone;
  const textWidth =
    useSafeAreaFrame().width - 2 * (SPACING.gutter + SPACING.md);
  const fontSize = Math.min(
    MAX_ADDRESS_FONT_SIZE,
    textWidth / ADDRESS_WIDTH_RATIO,
  );
  return (
    <WalletCard colorIndex={colorIndex} style={styles.card}>
      {address === null ? (
        <Skeleton
          width={tileSize}
          height={tileSize}
          radius={RADII.panel}
          isOnCard
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('receive.qrCode')}
          style={[styles.codeTile, {padding: quietZone}]}>
          <QrCode
            value={address}
            size={codeSize}
            ecl="H"
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </View>
      )}
      <View style={styles.labels}>
        <Text
          variant="heading"
          color="onCard"
          align="center"
          numberOfLines={2}
          style={styles.fullWidth}>
          {name}
        </Text>
        {address === null ? (
          <Skeleton width={tileSize} height={20} isOnCard />
        ) : (
          <Text
            variant="address"
            color="onCard"
            align="center"
            selectable
            style={[styles.fullWidth, {fontSize}]}>
            {address}
          </Text>
        )}
      </View>
    </WalletCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.md,
  },
  codeTile: {borderRadius: RADII.panel, backgroundColor: colors.qrBackground},
  labels: {alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xs},
  fullWidth: {alignSelf: 'stretch'},
}));
