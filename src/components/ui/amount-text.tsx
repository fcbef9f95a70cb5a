import type {ComponentProps} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {
  computeFittingFontSize,
  insertBreakOpportunities,
} from '@app/core/amount-layout';
import {SPACING} from '@app/theme/metrics';
import {TEXT_VARIANTS} from '@app/theme/typography';

import {useNativeUi} from './native-ui-context';
import {Text} from './text';
import {useIsLargeText} from './use-is-large-text';

const MIN_FONT_SIZE = 16;
const MIN_LARGE_TEXT_FONT_SIZE = 20;

interface AmountTextProps extends ComponentProps<typeof Text> {
  children: string;
  /** The points between the page's gutters that the amount cannot use. */
  reservedWidth?: number;
  maxFontSizeMultiplier?: number;
}

/**
 * An amount that can be wider than its line. It shrinks to a readable minimum,
 * then wraps at its separators. The width is computed, so it takes no layout pass.
 */
export function AmountText({
  children,
  reservedWidth = 0,
  variant = 'body',
  maxFontSizeMultiplier = TEXT_VARIANTS[variant].maxFontScale,
  style,
  ...textProps
}: AmountTextProps) {
  const {useFontScale} = useNativeUi();
  const baseStyle = TEXT_VARIANTS[variant].style;
  const fullFontSize =
    baseStyle.fontSize * Math.min(useFontScale(), maxFontSizeMultiplier);
  const minFontSize = useIsLargeText()
    ? MIN_LARGE_TEXT_FONT_SIZE
    : MIN_FONT_SIZE;
  const width = useSafeAreaFrame().width - 2 * SPACING.gutter - reservedWidth;
  const fittingFontSize = computeFittingFontSize(children, width);
  const fontSize = Math.min(
    fullFontSize,
    Math.max(minFontSize, fittingFontSize),
  );
  const scale = fontSize / baseStyle.fontSize;
  return (
    <Text
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={[
        {
          fontSize,
          lineHeight: baseStyle.lineHeight * scale,
          letterSpacing: baseStyle.letterSpacing * scale,
        },
        style,
      ]}>
      {fontSize > fittingFontSize
        ? insertBreakOpportunities(children)
        : children}
    </Text>
  );
}
