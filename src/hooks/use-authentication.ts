import {useMemo} from 'react';

import type {AuthenticationOptions} from '@app/models/session-store';
import type {Authorization} from '@app/services/security/authorization';

import {useStores} from './use-stores';

interface Authentication {
  /**
   * Asks for the passcode or biometrics. Resolves `null` when the user cancels
   * or the app locks. The caller uses the authorization once, or revokes it.
   */
  authenticateUser: (
    options: AuthenticationOptions,
  ) => Promise<Authorization | null>;
}

export function useAuthentication(): Authentication {
  const {session} = useStores();
  return useMemo(
    () => ({
      authenticateUser: options => session.requestAuthentication(options),
    }),
    [session],
  );
}
