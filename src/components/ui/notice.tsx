import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {TONE_COLORS, type Tone} from '@app/theme/colors';
import {RADII, SPACING} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {LeadingIcon} from './leading-icon';
import {Text} from './text';
import {Touchable} from './touchable';
import {useAnnouncement} from './use-announcement';
import {useIsLargeText} from './use-is-large-text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  text?: string;
  /** Replaces the tone's icon. */
  icon?: LucideIcon;
  /** A link of one or two words at the right edge. */
  action?: {label: string; onPress: () => void};
  /** Further content below the text. */
  children?: ReactNode;
}

/** A tinted inline message. Screen readers announce an error, and a warning that has a title. */
export function Notice({
  tone = 'neutral',
  title,
  text,
  icon,
  action,
  children,
}: NoticeProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  const isError = tone === 'error';
  const isAnnounced = isError || (tone === 'warning' && title !== undefined);
  useAnnouncement(
    isAnnounced ? [title, text].filter(Boolean).join('. ') : null,
  );
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        !isLargeText && styles.inline,
        styles.notice,
        {backgroundColor: colors[background]},
      ]}>
      <View style={[styles.message, !isLargeText && styles.inlineMessage]}>
        <LeadingIcon
          icon={icon ?? TONE_ICONS[tone]}
          color={foreground}
          size={20}
          textVariant="secondary"
        />
        <View style={styles.body}>
          {title ? (
            <Text
              variant="secondary"
              weight="semibold"
              color={tone === 'neutral' ? 'textPrimary' : foreground}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="secondary" color={foreground}>
              {text}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={isLargeText ? styles.stackedAction : styles.inlineAction}>
          <Text
            variant="secondary"
            weight="semibold"
            align="right"
            color={tone === 'neutral' ? 'accent' : foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', gap: SPACING.md},
  inlineMessage: {flex: 1},
  notice: {
    paddingHorizontal: 14,
    borderRadius: RADII.tile,
  },
  message: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 13,
  },
  body: {flex: 1, gap: 2},
  inlineAction: {maxWidth: '35%'},
  stackedAction: {alignSelf: 'flex-end', paddingBottom: SPACING.sm},
});
