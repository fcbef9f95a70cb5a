import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AddressAvatar} from '@app/components/send/address-avatar';
import {DelegationRow} from '@app/components/staking/delegation-row';
import {Button} from '@app/components/ui/button';
import {Divider} from '@app/components/ui/divider';
import {ListRow} from '@app/components/ui/list-row';
import {Panel} from '@app/components/ui/panel';
import {Skeleton} from '@app/components/ui/skeleton';
import {Text} from '@app/components/ui/text';
import {shortenAddress} from '@app/core/address';
import type {Resource} from '@app/core/chain/account';
import type {NetworkSupply} from '@app/core/staking/resource-conversion';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {useDelegations} from '@app/hooks/use-delegations';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

const ADDRESS_EDGE_LENGTH = 6;

interface CounterpartyPanelProps {
  address: string;
  counterpartyAddress: string;
  isOutgoing: boolean;
  networkSupply: NetworkSupply | undefined;
  headTimeMs: number | null;
  canTransact: boolean;
  onUndelegate: (resource: Resource) => void;
}

/** The delegations between `address` and one other address. It requests them when it mounts. */
export const CounterpartyPanel = observer(
  ({
    address,
    counterpartyAddress,
    isOutgoing,
    onUndelegate,
    ...rowProps
  }: CounterpartyPanelProps) => {
    const {areBalancesHidden} = useStores().settings.values;
    const label = useAddressLabel(counterpartyAddress);
    const shortAddress = shortenAddress(
      counterpartyAddress,
      ADDRESS_EDGE_LENGTH,
    );
    const name = label ?? shortAddress;
    const {data, isError, isLoading, refetch} = useDelegations(
      address,
      isOutgoing
        ? {ownerAddress: address, recipientAddress: counterpartyAddress}
        : {ownerAddress: counterpartyAddress, recipientAddress: address},
    );

    function renderPlaceholder() {
      if (isLoading) {
        return <Skeleton width={140} height={32} />;
      }
      const missingText = isError
        ? t('staking.delegations.rowError')
        : t('staking.delegations.rowOffline');
      return (
        <>
          <Text
            variant="secondary"
            color="textSecondary"
            style={styles.message}>
            {data ? t('staking.delegations.rowEmpty') : missingText}
          </Text>
          {isError && (
            <Button
              label={t('common.retry')}
              variant="text"
              size="small"
              onPress={refetch}
            />
          )}
        </>
      );
    }

    return (
      <View style={styles.cell}>
        <Panel padding="rows">
          <ListRow
            tile={<AddressAvatar address={counterpartyAddress} label={label} />}
            title={name}
            subtitle={label && shortAddress}
          />
          <Divider />
          {data?.map((delegation, index) => (
            <DelegationRow
              key={index}
              {...rowProps}
              delegation={delegation}
              counterpartyName={name}
              areBalancesHidden={areBalancesHidden}
              onUndelegate={
                isOutgoing ? () => onUndelegate(delegation.resource) : undefined
              }
            />
          ))}
          {!data?.length && (
            <View style={styles.placeholder}>{renderPlaceholder()}</View>
          )}
        </Panel>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  cell: {paddingBottom: SPACING.md},
  placeholder: {flexDirection: 'row', alignItems: 'center', minHeight: 56},
  message: {flex: 1},
});
