import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {PermissionNotice} from '@app/components/checks/permission-notice';
import {Notice} from '@app/components/ui/notice';
import type {Wallet, WalletAddress} from '@app/core/keys/wallet';
import {useAccount} from '@app/hooks/use-account';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import type {PortfolioQuery} from '@app/hooks/use-portfolio';
import {t} from '@app/i18n/i18n';
import {AccountMeters} from '@app/screens/staking/account-meters';
import {SPACING} from '@app/theme/metrics';

import {AddressPager} from './address-pager';
import {FreshnessNotice} from './freshness-notice';
import {PendingTransactions} from './pending-transactions';

interface HomeSummaryProps {
  /** `undefined` for one render after the wallet is deleted. */
  wallet: Wallet | undefined;
  walletAddress: WalletAddress;
  portfolio: PortfolioQuery;
  onRetry: () => void;
}

/** Everything above Home's asset list. A section with nothing to show renders `null`. */
export const HomeSummary = observer(
  ({wallet, walletAddress, portfolio, onRetry}: HomeSummaryProps) => {
    const address = walletAddress.base58;
    const account = useAccount(address, {isCacheOnly: true}).data;
    const permissions = usePermissionCheck(address);
    const hasTokensOnly =
      account === null &&
      portfolio.data?.areTokensKnown &&
      !portfolio.data.isEmpty;
    // Resources recover by the minute, so stale values would mislead.
    const isCurrent = useIsOnline() && portfolio.nodeError === null;
    const hasMeters =
      isCurrent &&
      permissions.canSend &&
      Boolean(account) &&
      portfolio.data?.isEmpty === false;
    return (
      <View>
        <View style={styles.sections}>
          <FreshnessNotice portfolio={portfolio} onRetry={onRetry} />
          <View style={styles.fullWidth}>
            {wallet && (
              <AddressPager
                key={wallet.id}
                wallet={wallet}
                selectedAddressId={walletAddress.id}
              />
            )}
          </View>
        </View>
        <View style={styles.sections}>
          <PermissionNotice check={permissions} />
          {hasMeters && <AccountMeters address={address} />}
          <PendingTransactions address={address} />
          {hasTokensOnly && (
            <Notice
              title={t('home.notActivated.title')}
              text={t('home.notActivated.text')}
            />
          )}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  sections: {gap: SPACING.md},
  fullWidth: {marginHorizontal: -SPACING.gutter},
});
