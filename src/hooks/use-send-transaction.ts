import {useRef, useState} from 'react';

import type {TransactionIntent} from '@app/core/transaction/intent';
import {findDuplicatePayment} from '@app/core/transaction/payment';
import type {SendFailure} from '@app/core/transaction/send-result';
import {signTransaction} from '@app/core/transaction/signature';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import type {Authorization} from '@app/services/security/authorization';

import {useAuthentication} from './use-authentication';
import {useServices} from './use-services';
import {useStores} from './use-stores';
import {useBlacklistStatus} from './use-token-facts';

export type SendState =
  | {status: 'idle' | 'authenticating' | 'sending'}
  /** Waits for the user to accept or decline repeating `transaction`. */
  | {status: 'duplicate'; transaction: TrackedTransaction}
  | {status: 'failed'; failure: SendFailure}
  | {status: 'submitted'; txId: string};

interface SendOptions {
  /** User text for the authentication prompt. */
  reason: string;
  reviewedFeeSun: bigint;
  reviewedFeeLimitSun: bigint;
  acceptedMaxFeeSun: bigint | undefined;
  isDuplicateAccepted: boolean;
}

/**
 * Takes a reviewed intent through authentication to its broadcast.
 * `refetchReview` runs before a failure is shown that makes the review outdated.
 */
export function useSendTransaction(
  intent: TransactionIntent,
  refetchReview: () => Promise<unknown>,
) {
  const {clock, connectivity} = useServices();
  const {network, transactions, transactionSender, wallets} = useStores();
  const {authenticateUser} = useAuthentication();
  const blacklist = useBlacklistStatus(intent);
  const [state, setState] = useState<SendState>({status: 'idle'});
  // State changes only at the next render, which a second press can precede.
  const isStarted = useRef(false);

  function signTxId(txId: string, authorization: Authorization) {
    const signer = wallets.addresses.find(
      address => address.base58 === intent.ownerAddress,
    );
    if (signer === undefined) {
      throw new Error(`ownerAddress ${intent.ownerAddress} is in no wallet`);
    }
    return authorization.runWithPrivateKey(signer, privateKey =>
      signTransaction(txId, privateKey),
    );
  }

  async function runSend({
    reason,
    ...request
  }: SendOptions): Promise<SendState> {
    // This check avoids an authentication. The sender repeats it by block time.
    const duplicate = findDuplicatePayment(
      intent,
      transactions.listByNetwork(network.networkId),
      clock.getWallTimeMs(),
    );
    if (duplicate && !request.isDuplicateAccepted) {
      return {status: 'duplicate', transaction: duplicate};
    }

    setState({status: 'authenticating'});
    const authorization = await authenticateUser({reason});
    if (authorization === null) {
      return {status: 'idle'};
    }
    setState({status: 'sending'});
    const result = await transactionSender.sendTransaction({
      ...request,
      intent,
      isBlacklistOptional: blacklist?.hasFailed,
      signTxId: txId => signTxId(txId, authorization),
    });
    authorization.revoke();

    if (result.status === 'submitted' || result.status === 'duplicate') {
      return result;
    }
    // If the blacklist read was the cause and fails again, the review says so, and the next Confirm does not need it.
    if (result.status === 'error') {
      void blacklist?.refetch();
    }
    const isReviewOutdated = ['feeRose', 'energyRose', 'invalid'].includes(
      result.status,
    );
    // Offline, the refetch would wait for the connection while Back is blocked.
    if (isReviewOutdated && connectivity.getValue()) {
      await refetchReview();
    }
    return {status: 'failed', failure: result};
  }

  /** Does nothing while a send is in progress, or after one was submitted. */
  async function startSend(options: SendOptions): Promise<void> {
    if (isStarted.current) {
      return;
    }
    isStarted.current = true;
    const nextState = await runSend(options);
    isStarted.current = nextState.status === 'submitted';
    setState(nextState);
  }

  return {state, startSend, resetSend: () => setState({status: 'idle'})};
}
