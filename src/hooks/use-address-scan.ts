import {useCallback, useEffect, useRef, useState} from 'react';

import {getDefaultAddressName} from '@app/i18n/default-address-name';
import {
  INITIAL_SCAN_PROGRESS,
  scanAddresses,
} from '@app/services/scan/address-scan';

import {useStores} from './use-stores';

export type ScanState =
  | {status: 'running' | 'finished' | 'cancelled'}
  | {status: 'failed'; error: unknown};

/** Starts on mount and saves each active address. It pauses while the app is locked or not in the foreground. */
export function useAddressScan(walletId: string) {
  const {network, session, wallets} = useStores();
  const [state, setState] = useState<ScanState>({status: 'running'});
  const [progress, setProgress] = useState(INITIAL_SCAN_PROGRESS);
  // A resumed scan reads the progress from here, so that progress does not restart the effect.
  const latestProgress = useRef(progress);

  const runScan = useCallback(
    async (signal: AbortSignal) =>
      scanAddresses({
        chainClient: network.chainClient,
        deriveAddress: await wallets.loadAddressDeriver(walletId),
        initialProgress: latestProgress.current,
        signal,
        saveActiveAddress: index =>
          wallets.addAddresses(walletId, [index], getDefaultAddressName),
        onProgress: nextProgress => {
          latestProgress.current = nextProgress;
          setProgress(nextProgress);
        },
      }),
    [network, walletId, wallets],
  );

  const shouldRun =
    state.status === 'running' &&
    session.status === 'unlocked' &&
    session.isAppActive;
  useEffect(() => {
    if (!shouldRun) {
      return;
    }
    const controller = new AbortController();
    runScan(controller.signal).then(
      () => setState({status: 'finished'}),
      (error: unknown) => {
        if (!controller.signal.aborted) {
          setState({status: 'failed', error});
        }
      },
    );
    return () => controller.abort();
  }, [runScan, shouldRun]);

  return {
    state,
    progress,
    cancelScan: () => setState({status: 'cancelled'}),
    resumeScan: () => setState({status: 'running'}),
  };
}
