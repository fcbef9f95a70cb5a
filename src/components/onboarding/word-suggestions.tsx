import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from '@app/components/ui/chip';
import {SPACING} from '@app/theme/metrics';

const MAX_SUGGESTION_COUNT = 8;

interface WordSuggestionsProps {
  words: string[];
  onSelect: (word: string) => void;
}

/** One row for a screen's footer. Choosing a word keeps the keyboard open. */
export function WordSuggestions({words, onSelect}: WordSuggestionsProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {words.slice(0, MAX_SUGGESTION_COUNT).map(word => (
        <Chip key={word} label={word} onPress={() => onSelect(word)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -SPACING.gutter},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.gutter},
});
