import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';

import {Icon} from '@app/components/ui/icon';
import {SectionHeader} from '@app/components/ui/section-header';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {formatInteger} from '@app/core/amount-format';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface AssetsHeaderProps {
  hiddenCount: number;
  hasUncheckedTokens: boolean;
  onOpenTokens: () => void;
}

export function AssetsHeader({
  hiddenCount,
  hasUncheckedTokens,
  onOpenTokens,
}: AssetsHeaderProps) {
  return (
    <SectionHeader
      title={t('home.assets.title')}
      trailing={
        <Touchable onPress={() => onOpenTokens()} style={styles.link}>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {hiddenCount > 0
              ? t(
                  hasUncheckedTokens
                    ? 'home.assets.hiddenOrUnchecked'
                    : 'home.assets.hidden',
                  {
                    hiddenCount: formatInteger(hiddenCount),
                  },
                )
              : t('home.assets.manage')}
          </Text>
          <Icon icon={ChevronRight} color="textSecondary" size={16} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The padding shows only at large text sizes, which outgrow the 44-point target.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
