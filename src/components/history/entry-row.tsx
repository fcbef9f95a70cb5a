import {StyleSheet, View} from 'react-native';

import {AmountText} from '@app/components/ui/amount-text';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import {shortenAddress} from '@app/core/address';
import {formatRoundedAmount, formatTrx} from '@app/core/amount-format';
import {
  type HistoryEntry,
  getCounterpartyAddress,
  isUnsuccessful,
} from '@app/core/history/history-entry';
import {createCountOptions} from '@app/i18n/count-options';
import {
  formatEntryAmount,
  getAmountSign,
  getEntryTitle,
} from '@app/i18n/history-entry-text';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import type {ColorToken} from '@app/theme/colors';
import {SIZES, SPACING} from '@app/theme/metrics';

import {EntryTile} from './entry-tile';
import {STATUS_COLORS} from './status-colors';

/** A longer amount gets its own line, so that it does not break between digits. */
const MAX_INLINE_AMOUNT_LENGTH = 18;
const TILE_COLUMN_WIDTH = SIZES.rowTile + SPACING.md;

interface EntryRowProps {
  entry: HistoryEntry;
  timeText: string;
  counterpartyLabel: string | undefined;
  fiatText: string | null;
  areBalancesHidden: boolean;
  onPress: () => void;
}

function describeEntry(
  entry: HistoryEntry,
  counterpartyLabel: string | undefined,
): string | null {
  const {operation, status, suspicion} = entry;
  if (suspicion) {
    return t(`history.suspicions.${suspicion}`);
  }
  if (isUnsuccessful(entry)) {
    return t(
      `history.failures.${status === 'expired' ? status : (entry.failure ?? 'other')}`,
    );
  }
  if (counterpartyLabel !== undefined) {
    const isSource =
      entry.direction === 'in' || operation.type === 'undelegate';
    return t(isSource ? 'history.row.from' : 'history.row.to', {
      name: counterpartyLabel,
    });
  }
  const counterpartyAddress = getCounterpartyAddress(entry);
  if (counterpartyAddress !== null) {
    return shortenAddress(counterpartyAddress);
  }
  if (operation.type === 'vote') {
    return t(
      'history.row.representatives',
      createCountOptions(operation.votes.length),
    );
  }
  return 'resource' in operation
    ? t(`history.resources.${operation.resource}`)
    : null;
}

function getSubvalue({
  entry,
  fiatText,
  areBalancesHidden,
}: EntryRowProps): string | null {
  const feeSun = entry.cost?.feeSun ?? 0n;
  const isFeeShown =
    entry.status === 'failed' || entry.operation.type === 'contractCall';
  if (isFeeShown && feeSun > 0n) {
    return t('history.row.fee', {
      amount: maskAmount(formatTrx(feeSun), areBalancesHidden),
    });
  }
  if (entry.token && entry.token.status !== 'verified') {
    return t(`tokens.badge.${entry.token.status}`);
  }
  return areBalancesHidden ? null : fiatText;
}

function getAmountColor(entry: HistoryEntry): ColorToken {
  if (isUnsuccessful(entry) || entry.suspicion) {
    return 'textSecondary';
  }
  const isIncome = entry.status === 'confirmed' && getAmountSign(entry) === '+';
  return isIncome ? 'accent' : 'textPrimary';
}

export function EntryRow(props: EntryRowProps) {
  const {entry, timeText, counterpartyLabel, areBalancesHidden, onPress} =
    props;
  const isConfirmed = entry.status === 'confirmed';
  const description = describeEntry(entry, counterpartyLabel);
  const amountText = formatEntryAmount(entry, formatRoundedAmount);
  const amountStyle =
    isUnsuccessful(entry) && !areBalancesHidden && styles.struckThrough;
  const subvalue = getSubvalue(props);
  const isLargeText = useIsLargeText();
  const isAmountLong =
    !areBalancesHidden &&
    amountText !== null &&
    amountText.length > MAX_INLINE_AMOUNT_LENGTH;
  const isStacked = isLargeText || isAmountLong;
  const lineCount = isStacked ? 2 : 1;
  // Unlike in a `ListRow`, each line shares its own width, so a long amount leaves room for the name below it.
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, isStacked && styles.stackedRow]}>
      <EntryTile entry={entry} />
      <View style={styles.lines}>
        <View style={!isStacked && styles.line}>
          <Text
            weight="semibold"
            numberOfLines={2}
            style={!isStacked && styles.label}>
            {getEntryTitle(entry)}
          </Text>
          {amountText !== null && isStacked && (
            <AmountText
              weight="semibold"
              color={getAmountColor(entry)}
              isTabular
              reservedWidth={TILE_COLUMN_WIDTH}
              style={amountStyle}>
              {maskAmount(amountText, areBalancesHidden)}
            </AmountText>
          )}
          {amountText !== null && !isStacked && (
            <Text
              weight="semibold"
              color={getAmountColor(entry)}
              align="right"
              isTabular
              style={[styles.value, amountStyle]}>
              {maskAmount(amountText, areBalancesHidden)}
            </Text>
          )}
        </View>
        <View style={isStacked ? styles.stackedDetails : styles.line}>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={lineCount}
            style={!isStacked && styles.label}>
            {isConfirmed ? (
              timeText
            ) : (
              <Text variant="secondary" color={STATUS_COLORS[entry.status]}>
                {t(`history.statuses.${entry.status}`)}
              </Text>
            )}
            {description !== null && ` · ${description}`}
          </Text>
          {subvalue !== null && isStacked && (
            <AmountText
              variant="secondary"
              color="textSecondary"
              isTabular
              reservedWidth={TILE_COLUMN_WIDTH}>
              {subvalue}
            </AmountText>
          )}
          {!isStacked && (
            <Text
              variant="secondary"
              color="textSecondary"
              align="right"
              isTabular
              style={styles.value}>
              {subvalue}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingVertical: SPACING.sm,
  },
  stackedRow: {alignItems: 'flex-start'},
  lines: {flex: 1, gap: 1},
  line: {flexDirection: 'row', gap: SPACING.sm},
  // The fiat value stays directly below the amount.
  stackedDetails: {flexDirection: 'column-reverse'},
  label: {flex: 1},
  value: {maxWidth: '66%'},
  struckThrough: {textDecorationLine: 'line-through'},
});
