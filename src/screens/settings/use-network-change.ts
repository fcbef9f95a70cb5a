import {useQueryClient} from '@tanstack/react-query';

import {useToast} from '@app/components/ui/use-toast';
import {useAuthentication} from '@app/hooks/use-authentication';
import {t} from '@app/i18n/i18n';

/**
 * Returns a function that authenticates the user and runs `saveChange`. It
 * resolves false when the user cancels, and after it has shown a failed save.
 */
export function useNetworkChange() {
  const queryClient = useQueryClient();
  const {authenticateUser} = useAuthentication();
  const {showToast} = useToast();

  return async function changeNetwork(
    reason: string,
    saveChange: () => Promise<void>,
  ): Promise<boolean> {
    const authorization = await authenticateUser({reason});
    if (authorization === null) {
      return false;
    }
    authorization.revoke();
    try {
      await saveChange();
    } catch {
      showToast(t('common.saveFailed'), 'error');
      return false;
    }
    // Query keys separate the chains, but two nodes of one chain share them.
    await queryClient.invalidateQueries({refetchType: 'none'});
    return true;
  };
}
