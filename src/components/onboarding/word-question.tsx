import {View} from 'react-native';

import {useHaptics} from '@app/components/ui/native-ui-context';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

interface WordQuestionProps {
  wordIndex: number;
  options: string[];
  selectedWord: string | undefined;
  onSelect: (word: string) => void;
}

export function WordQuestion({
  wordIndex,
  options,
  selectedWord,
  onSelect,
}: WordQuestionProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const label = t('onboarding.confirm.word', {number: wordIndex + 1});
  return (
    <View style={styles.question}>
      <Text role="heading" weight="semibold">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(word => (
          <Touchable
            key={word}
            role="radio"
            aria-label={word}
            aria-checked={word === selectedWord}
            onPress={() => {
              playHaptic('selection');
              onSelect(word);
            }}
            style={[styles.option, word === selectedWord && styles.selected]}>
            <Text
              weight={word === selectedWord ? 'semibold' : 'medium'}
              color={word === selectedWord ? 'onAccent' : 'textPrimary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              adjustsFontSizeToFit>
              {word}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  question: {gap: SPACING.sm, marginBottom: SPACING.sm},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    borderRadius: RADII.tile,
    backgroundColor: colors.inputBackground,
  },
  selected: {backgroundColor: colors.accent},
}));
