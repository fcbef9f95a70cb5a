import Shield from 'lucide-react-native/icons/shield';
import {StyleSheet, View} from 'react-native';

import {Notice} from '@app/components/ui/notice';
import {createCountOptions} from '@app/i18n/count-options';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface SuspiciousRowProps {
  entryCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SuspiciousRow({
  entryCount,
  isExpanded,
  onToggle,
}: SuspiciousRowProps) {
  const hiddenText = t(
    'history.suspicious.hidden',
    createCountOptions(entryCount),
  );
  return (
    <View style={styles.row}>
      <Notice
        icon={Shield}
        tone={isExpanded ? 'warning' : 'neutral'}
        text={isExpanded ? t('history.suspicious.shown') : hiddenText}
        action={{
          label: t(
            isExpanded ? 'history.suspicious.hide' : 'history.suspicious.show',
          ),
          onPress: onToggle,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACING.xs}});
