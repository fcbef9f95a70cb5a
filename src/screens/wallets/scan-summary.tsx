import Pause from 'lucide-react-native/icons/pause';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {StyleSheet, View} from 'react-native';

import {Illustration} from '@app/components/ui/illustration';
import {Meter} from '@app/components/ui/meter';
import {Notice} from '@app/components/ui/notice';
import {Text} from '@app/components/ui/text';
import {useAnnouncement} from '@app/components/ui/use-announcement';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {ChainError} from '@app/core/chain/chain-error';
import type {ScanState} from '@app/hooks/use-address-scan';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import {
  SCAN_GAP_LIMIT,
  type ScanProgress,
  getGapLength,
} from '@app/services/scan/address-scan';
import {SPACING} from '@app/theme/metrics';

const ILLUSTRATIONS = {
  running: {name: 'empty', icon: Search},
  cancelled: {name: 'empty', icon: Pause},
  failed: {name: 'error'},
  finished: {name: 'success'},
} as const;

interface ScanSummaryProps {
  state: ScanState;
  progress: ScanProgress;
  walletName: string;
  addedCount: number;
}

function getScanMessage({
  state,
  progress,
  walletName,
  addedCount,
}: ScanSummaryProps) {
  switch (state.status) {
    case 'running':
      return {
        title: t('wallets.scan.running', {number: progress.nextIndex + 1}),
        text: t('wallets.scan.runningText', {limit: SCAN_GAP_LIMIT}),
      };
    case 'cancelled':
      return {
        title: t('wallets.scan.cancelled'),
        text: t('wallets.scan.cancelledText'),
      };
    case 'failed':
      return {
        title: t('wallets.scan.failed'),
        text: t('wallets.scan.failedText', {
          reason:
            state.error instanceof ChainError
              ? getChainErrorMessage(state.error)
              : t('wallets.scan.storageFailure'),
        }),
      };
    case 'finished':
      return {
        title: t('wallets.scan.finished', {
          count: progress.activeIndices.length,
        }),
        text: t('wallets.scan.finishedText', {
          count: addedCount,
          checkedCount: progress.nextIndex,
          name: walletName,
        }),
      };
  }
}

export function ScanSummary(props: ScanSummaryProps) {
  const {status} = props.state;
  const {title, text} = getScanMessage(props);
  const inactiveCount = getGapLength(props.progress);
  const progressText = t('wallets.scan.progress', {
    inactiveCount,
    limit: SCAN_GAP_LIMIT,
  });
  const changedCount = props.progress.changedPermissionIndices.length;
  const illustrationWidth = useIsCompactHeight() ? 120 : 200;
  useAnnouncement(status === 'running' ? null : `${title}. ${text}`);
  return (
    <View style={styles.summary}>
      <Illustration {...ILLUSTRATIONS[status]} width={illustrationWidth} />
      <Text
        role="heading"
        variant="subtitle"
        align="center"
        isTabular={status === 'running'}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
      {status === 'running' && (
        <View style={styles.progress}>
          <Meter
            label={progressText}
            fraction={inactiveCount / SCAN_GAP_LIMIT}
          />
          <Text
            variant="secondary"
            color="textSecondary"
            align="center"
            isTabular
            aria-hidden>
            {progressText}
          </Text>
        </View>
      )}
      {changedCount > 0 && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            icon={ShieldAlert}
            title={t('checks.permissions.scan.title', {count: changedCount})}
            text={t('checks.permissions.scan.text')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.sm, paddingVertical: SPACING.lg},
  progress: {gap: SPACING.sm, paddingTop: SPACING.sm},
  notice: {paddingTop: SPACING.sm},
});
