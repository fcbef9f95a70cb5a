import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {AmountText} from '@app/components/ui/amount-text';
import {IconTile} from '@app/components/ui/icon-tile';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {formatExactAmount} from '@app/core/amount-format';
import {
  type HistoryEntry,
  isAllowanceWarning,
  isUnsuccessful,
} from '@app/core/history/history-entry';
import {formatEntryAmount, getEntryTitle} from '@app/i18n/history-entry-text';
import type {Tone} from '@app/theme/colors';
import {DURATIONS_MS, SPACING} from '@app/theme/metrics';

type Emblem = {icon: LucideIcon; tone: Tone};

const STATUS_EMBLEMS: Record<HistoryEntry['status'], Emblem> = {
  pending: {icon: Clock, tone: 'warning'},
  confirmed: {icon: Check, tone: 'success'},
  failed: {icon: X, tone: 'error'},
  expired: {icon: X, tone: 'error'},
};
const WARNING_EMBLEM: Emblem = {icon: ShieldAlert, tone: 'warning'};

const PULSE_ANIMATION = {
  animationName: {
    from: {transform: [{scale: 1}]},
    to: {transform: [{scale: 0.9}]},
  },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;
const APPEAR_ANIMATION = {
  animationName: {
    from: {transform: [{scale: 0.6}]},
    to: {transform: [{scale: 1}]},
  },
  animationDuration: DURATIONS_MS.standard,
} as const;

interface TransactionHeroProps {
  entry: HistoryEntry;
  fiatText: string | null;
}

export function TransactionHero({entry, fiatText}: TransactionHeroProps) {
  const isMotionReduced = useReducedMotion();
  const emblemSize = useIsCompactHeight() ? 48 : 72;
  const emblem =
    entry.suspicion || isAllowanceWarning(entry)
      ? WARNING_EMBLEM
      : STATUS_EMBLEMS[entry.status];
  const animation =
    entry.status === 'pending' ? PULSE_ANIMATION : APPEAR_ANIMATION;
  const amountText = formatEntryAmount(entry, formatExactAmount);
  const headline = amountText ?? getEntryTitle(entry);
  const isStruckThrough = amountText !== null && isUnsuccessful(entry);
  return (
    <View style={styles.hero}>
      <Animated.View
        key={entry.status}
        style={[styles.emblem, !isMotionReduced && animation]}>
        <IconTile {...emblem} size={emblemSize} shape="circle" />
      </Animated.View>
      <AmountText
        variant="title"
        color={isStruckThrough ? 'textSecondary' : 'textPrimary'}
        align="center"
        style={[styles.headline, isStruckThrough && styles.struckThrough]}>
        {headline}
      </AmountText>
      {fiatText !== null && (
        <AmountText color="textSecondary">{fiatText}</AmountText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  emblem: {marginBottom: SPACING.sm},
  headline: {alignSelf: 'stretch'},
  struckThrough: {textDecorationLine: 'line-through'},
});
