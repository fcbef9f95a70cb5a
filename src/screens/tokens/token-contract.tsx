import {ContractPanel} from '@app/components/tokens/contract-panel';
import {useToast} from '@app/components/ui/use-toast';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';

export function TokenContract({contractAddress}: {contractAddress: string}) {
  const {clipboard} = useServices();
  const {showToast} = useToast();
  const copyAddress = () => {
    clipboard.writeText(contractAddress);
    showToast(t('common.addressCopied'));
  };
  return (
    <ContractPanel contractAddress={contractAddress} onCopy={copyAddress} />
  );
}
