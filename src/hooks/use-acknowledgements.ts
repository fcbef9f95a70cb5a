import {useState} from 'react';

import type {RecipientWarning} from '@app/core/recipients/recipient-check';

/** Each acknowledgement covers one warning about one address, so a change of either resets it. */
export function useAcknowledgements(address: string) {
  const [acknowledgedKeys, setAcknowledgedKeys] = useState<string[]>([]);

  const getKey = (warning: RecipientWarning) =>
    [
      address,
      warning.code === 'lookalike' ? warning.imitated.address : warning.code,
    ].join('/');

  return {
    isAcknowledged: (warning: RecipientWarning) =>
      acknowledgedKeys.includes(getKey(warning)),
    setAcknowledged: (warning: RecipientWarning, isAcknowledged: boolean) =>
      setAcknowledgedKeys(keys =>
        isAcknowledged
          ? [...keys, getKey(warning)]
          : keys.filter(key => key !== getKey(warning)),
      ),
  };
}
