import {StyleSheet, View} from 'react-native';

import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface PhraseGridProps {
  words: string[];
  invalidWordIndex?: number;
}

/** Numbered words, down the first column and then the second. The text cannot be selected or copied. */
export function PhraseGrid({words, invalidWordIndex}: PhraseGridProps) {
  const entries = [...words.entries()];
  const rowCount = Math.ceil(words.length / 2);
  const columns = [entries.slice(0, rowCount), entries.slice(rowCount)];
  return (
    <Panel style={styles.grid}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} role="list" style={styles.column}>
          {column.map(([index, word]) => (
            <View
              key={index}
              accessible
              role="listitem"
              aria-label={t('onboarding.phrase.word', {
                number: index + 1,
                word,
              })}
              style={styles.row}>
              <Text
                variant="secondary"
                color={index === invalidWordIndex ? 'error' : 'textSecondary'}
                align="right"
                isTabular
                selectable={false}
                maxFontSizeMultiplier={1.3}
                style={styles.number}>
                {index + 1}
              </Text>
              <Text
                weight="semibold"
                color={index === invalidWordIndex ? 'error' : 'textPrimary'}
                selectable={false}
                maxFontSizeMultiplier={1.3}
                style={styles.word}>
                {word}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', paddingVertical: 14},
  column: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 31,
  },
  number: {minWidth: 24},
  word: {flex: 1},
});
