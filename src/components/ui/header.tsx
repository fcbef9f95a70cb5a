import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {t} from '@app/i18n/i18n';
import {SIZES, SPACING} from '@app/theme/metrics';

import {IconButton} from './icon-button';
import {Text} from './text';

interface HeaderProps {
  title?: string;
  /** One grey line below the title. */
  subtitle?: string;
  /** A `Badge` below the title. */
  badge?: ReactNode;
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows a close cross, for the first screen of a flow that slides up. */
  onClose?: () => void;
  /** Usually one `IconButton` each. */
  left?: ReactNode;
  right?: ReactNode;
  /** Centred content before the title, or in place of it. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  badge,
  onBack,
  onClose,
  left,
  right,
  children,
}: HeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        )}
        {left}
      </View>
      <View style={styles.center}>
        {children}
        {title !== undefined && (
          <View style={styles.titleBlock}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.5}
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.title}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                style={styles.title}>
                {subtitle}
              </Text>
            )}
            {badge}
          </View>
        )}
      </View>
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.sm,
  },
  side: {flex: 1, flexDirection: 'row', minWidth: SIZES.touchTarget},
  rightSide: {justifyContent: 'flex-end'},
  center: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '70%',
    // Shows only at large text sizes, where a badge outgrows `minHeight`.
    paddingVertical: SPACING.xs,
  },
  titleBlock: {flexShrink: 1, alignItems: 'center'},
  title: {maxWidth: '100%'},
});
