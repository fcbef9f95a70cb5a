import type {AppServices} from '@app/services/app-services';
import {Vault} from '@app/services/security/vault';
import {pruneAddressCaches} from '@app/services/storage/address-caches';
import {CacheStorage} from '@app/services/storage/cache-storage';
import {withWriteGuard} from '@app/services/storage/guarded-storage';

import {AddressDirectory} from './address-directory';
import {ContactsStore} from './contacts-store';
import {HistoryStore} from './history-store';
import {NetworkStore} from './network-store';
import {RecoveryStore} from './recovery-store';
import {SessionStore} from './session-store';
import {SettingsStore} from './settings-store';
import {TokenMetadataStore} from './token-metadata-store';
import {TokenStore} from './token-store';
import {TransactionSender} from './transaction-sender';
import {TransactionStore} from './transaction-store';
import {TransactionTracker} from './transaction-tracker';
import {WalletStore} from './wallet-store';

/** Four entries for each of 1,000 addresses. */
const MAX_QUERY_CACHE_ENTRY_COUNT = 4000;

type StoreServices = Omit<AppServices, 'createPriceSource' | 'nativeUi'>;

/** Constructs every store and reads its data from the device. It makes no network request. */
export async function loadStores(deviceServices: StoreServices) {
  const services: StoreServices = {
    ...deviceServices,
    storage: withWriteGuard(
      deviceServices.storage,
      () => session.isStorageWritable,
    ),
  };
  const queryCache = new CacheStorage(
    services.storage,
    'query',
    MAX_QUERY_CACHE_ENTRY_COUNT,
  );
  const contacts = new ContactsStore(services);
  const settings = new SettingsStore(services.storage);
  const network = new NetworkStore(services);
  const vault = new Vault(services);
  const getOwnAddresses = () =>
    new Set(wallets.addresses.map(({base58}) => base58));
  const wallets: WalletStore = new WalletStore(
    services,
    vault,
    deletedAddresses =>
      Promise.all([
        pruneAddressCaches(services.storage, getOwnAddresses()),
        // Not every unlisted sender: a lost or rebuilt wallet can regain its addresses.
        transactions.removeSettledTransactions(deletedAddresses),
      ]),
  );
  const session = new SessionStore(services, vault, wallets, settings);
  const tokenMetadata = new TokenMetadataStore(queryCache);
  const tokens = new TokenStore(services.storage);
  const transactions = new TransactionStore(services.storage);
  const transactionTracker = new TransactionTracker(
    services,
    network,
    transactions,
  );
  const transactionSender = new TransactionSender(
    network,
    transactions,
    transactionTracker,
  );

  await Promise.all([
    tokenMetadata.load(),
    tokens.state.load(),
    contacts.state.load(),
    network.load(),
    session.load(),
    transactions.state.load(),
    wallets.load(),
    settings.state.load(),
  ]);
  const recovery = new RecoveryStore(services.storage, wallets.list);
  await recovery.load();
  // A deletion can be interrupted, and a reply can arrive after it.
  pruneAddressCaches(services.storage, getOwnAddresses()).catch(
    () => undefined,
  );

  return {
    addressDirectory: new AddressDirectory(wallets, contacts),
    contacts,
    histories: new HistoryStore(services.storage),
    network,
    queryCache,
    recovery,
    session,
    settings,
    tokenMetadata,
    tokens,
    transactions,
    transactionSender,
    transactionTracker,
    wallets,
  };
}

export type Stores = Awaited<ReturnType<typeof loadStores>>;
