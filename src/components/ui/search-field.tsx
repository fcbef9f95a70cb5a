import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';

import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Icon} from './icon';
import {IconButton} from './icon-button';
import {TextInput} from './text-input';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder, and the label for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={Search} color="textSecondary" size={20} />
      <TextInput
        maxFontSizeMultiplier={1.4}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('common.clear')}
          color="textSecondary"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADII.panel,
    backgroundColor: colors.inputBackground,
  },
  input: {flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: SPACING.md},
}));
