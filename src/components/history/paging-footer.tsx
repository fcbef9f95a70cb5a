import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import {StyleSheet, View} from 'react-native';

import {Notice} from '@app/components/ui/notice';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

/** `paused` means that several pages in a row had too few matching rows. */
export type PagingStatus =
  'complete' | 'loading' | 'paused' | 'failed' | 'offline';

interface PagingFooterProps {
  status: PagingStatus;
  /** The oldest time that has been searched. */
  coveredTimeText: string;
  onResume: () => void;
}

export function PagingFooter({
  status,
  coveredTimeText,
  onResume,
}: PagingFooterProps) {
  if (status === 'loading') {
    return <SkeletonList rowCount={2} />;
  }
  return (
    <View style={styles.footer}>
      {status === 'offline' && (
        <Notice icon={CloudOff} text={t('history.footer.offline')} />
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          text={t('history.footer.failed')}
          action={{label: t('common.retry'), onPress: onResume}}
        />
      )}
      {status === 'paused' && (
        <Notice
          icon={Search}
          text={t('history.footer.searched', {time: coveredTimeText})}
          action={{label: t('history.footer.searchOlder'), onPress: onResume}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({footer: {paddingTop: SPACING.sm}});
