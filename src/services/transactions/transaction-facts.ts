import {WORD_HEX_LENGTH, decodeUint} from '@app/core/chain/abi';
import {encodeBalanceOfCall, encodeTransferCall} from '@app/core/chain/trc20';
import {
  type OperationFacts,
  type TransactionFacts,
  needsRecipientAccount,
} from '@app/core/transaction/facts';
import type {IntentOf, TransactionIntent} from '@app/core/transaction/intent';
import {isUsdtTransfer} from '@app/core/transaction/payment';
import type {
  ChainClient,
  RequestOptions,
} from '@app/services/chain/chain-client';
import {readIsBlacklisted} from '@app/services/chain/token-contract';

/** The facts that change with the sender's own activity. The other two can come from a cache. */
export type SenderFacts = Omit<
  TransactionFacts,
  'parameters' | 'recipientAccount'
>;

interface FactOptions extends RequestOptions {
  /** When true, a failed read of the USDT blacklist leaves that fact out instead of rejecting. */
  isBlacklistOptional?: boolean;
}

async function fetchTokenFacts(
  chainClient: ChainClient,
  intent: IntentOf<'tokenTransfer'>,
  options: RequestOptions,
) {
  const {ownerAddress, contractAddress} = intent;
  const callToken = (dataHex: string) =>
    chainClient.callContract({ownerAddress, contractAddress, dataHex}, options);
  const [dryRun, balance] = await Promise.all([
    callToken(
      encodeTransferCall(intent.recipientAddress, intent.amountBaseUnits),
    ),
    // Some tokens return false instead of reverting when the balance is too low.
    callToken(encodeBalanceOfCall(ownerAddress)),
  ]);
  const hasBalance =
    balance.status === 'succeeded' &&
    balance.returnDataHex.length >= WORD_HEX_LENGTH;
  return {
    dryRun,
    tokenBalanceBaseUnits: hasBalance
      ? decodeUint(balance.returnDataHex)
      : null,
  };
}

async function fetchOperationFacts(
  chainClient: ChainClient,
  intent: TransactionIntent,
  options: RequestOptions,
): Promise<Partial<OperationFacts>> {
  const {ownerAddress} = intent;
  const fetchHeadTimeMs = async () =>
    (await chainClient.getLatestBlock('full', options)).timestampMs;

  switch (intent.type) {
    case 'transfer':
    case 'stake':
      return {};
    case 'tokenTransfer':
      return fetchTokenFacts(chainClient, intent, options);
    case 'unstake':
    case 'cancelUnstakes':
    case 'withdraw':
      return {headTimeMs: await fetchHeadTimeMs()};
    case 'delegate':
    case 'undelegate': {
      const {recipientAddress, resource} = intent;
      const [headTimeMs, delegations, delegatableSun] = await Promise.all([
        fetchHeadTimeMs(),
        chainClient.getDelegations(ownerAddress, recipientAddress, options),
        intent.type === 'delegate'
          ? chainClient.getDelegatableSun(ownerAddress, resource, options)
          : undefined,
      ]);
      return {headTimeMs, delegations, delegatableSun};
    }
    case 'vote': {
      const representatives = await chainClient.getRepresentatives(options);
      return {
        representativeAddresses: representatives.map(({address}) => address),
      };
    }
    case 'claim': {
      const [headTimeMs, rewardSun] = await Promise.all([
        fetchHeadTimeMs(),
        chainClient.getRewardSun(ownerAddress, options),
      ]);
      return {headTimeMs, rewardSun};
    }
  }
}

/** The inputs that `fetchSenderFacts` reads. Intents with equal keys share their facts. */
export function getSenderFactsKey(intent: TransactionIntent): string[] {
  switch (intent.type) {
    case 'tokenTransfer':
      return [
        intent.type,
        intent.contractAddress,
        intent.recipientAddress,
        intent.amountBaseUnits.toString(),
      ];
    case 'delegate':
    case 'undelegate':
      return [intent.type, intent.recipientAddress, intent.resource];
    default:
      return [intent.type];
  }
}

/** One parallel round trip: 2 requests for a TRX transfer, and 4 for a token transfer. */
export async function fetchSenderFacts(
  chainClient: ChainClient,
  intent: TransactionIntent,
  options: RequestOptions,
): Promise<SenderFacts> {
  const [account, resources, operationFacts] = await Promise.all([
    chainClient.getAccount(intent.ownerAddress, options),
    chainClient.getAccountResources(intent.ownerAddress, options),
    fetchOperationFacts(chainClient, intent, options),
  ]);
  return {account, resources, ...operationFacts};
}

/** Detects a USDT recipient that was listed after the review; the dry run detects a listed sender. */
async function fetchRecipientListing(
  chainClient: ChainClient,
  intent: TransactionIntent,
  {isBlacklistOptional, ...options}: FactOptions,
): Promise<'recipientListed' | undefined> {
  if (!isUsdtTransfer(intent, chainClient.networkId)) {
    return undefined;
  }
  try {
    const isListed = await readIsBlacklisted(
      chainClient,
      intent.contractAddress,
      intent.recipientAddress,
      options,
    );
    return isListed ? 'recipientListed' : undefined;
  } catch (error) {
    if (isBlacklistOptional) {
      return undefined;
    }
    throw error;
  }
}

/** Fetches every fact in one parallel round trip, with no cache. */
export async function fetchTransactionFacts(
  chainClient: ChainClient,
  intent: TransactionIntent,
  options: FactOptions,
): Promise<TransactionFacts> {
  const [senderFacts, parameters, recipientAccount, blacklistStatus] =
    await Promise.all([
      fetchSenderFacts(chainClient, intent, options),
      chainClient.getChainParameters(options),
      needsRecipientAccount(intent)
        ? chainClient.getAccount(intent.recipientAddress, options)
        : undefined,
      fetchRecipientListing(chainClient, intent, options),
    ]);
  return {...senderFacts, parameters, recipientAccount, blacklistStatus};
}
