import {ContractPanel} from '@app/components/tokens/contract-panel';
import {useAddressCopier} from '@app/screens/common/use-address-copier';

export function TokenContract({contractAddress}: {contractAddress: string}) {
  const copyAddress = useAddressCopier();
  return (
    <ContractPanel
      contractAddress={contractAddress}
      onCopy={() => copyAddress(contractAddress)}
    />
  );
}
