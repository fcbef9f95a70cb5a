import {ActivityIndicator} from 'react-native';

import {t} from '@app/i18n/i18n';
import type {ColorToken} from '@app/theme/colors';
import {useTheme} from '@app/theme/theme';

interface SpinnerProps {
  color?: ColorToken;
}

/** For an action in progress. Content that is loading shows a `Skeleton`. */
export function Spinner({color = 'accent'}: SpinnerProps) {
  const {colors} = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}
