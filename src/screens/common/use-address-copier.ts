import {useToast} from '@app/components/ui/use-toast';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';

/** Returns a function that copies `address` and confirms it with a toast. */
export function useAddressCopier(): (address: string) => void {
  const {clipboard} = useServices();
  const {showToast} = useToast();

  return address => {
    clipboard.writeText(address);
    showToast(t('common.addressCopied'));
  };
}
