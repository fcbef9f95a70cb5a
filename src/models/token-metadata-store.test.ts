import {CacheStorage} from '@app/services/storage/cache-storage';
import {FakeItemStore} from '@dev/fakes/fake-item-store';
import {createClientWithReply} from '@test/support/stub-chain-client';

import {TokenMetadataStore} from './token-metadata-store';

test('keeps only the newest 2,500 contracts', async () => {
  const store = new TokenMetadataStore(
    new CacheStorage(new FakeItemStore(), 'test', 1),
  );
  const tokenIds = Array.from({length: 2501}, (_, index) => `token-${index}`);

  await store.fetchMetadata(createClientWithReply({data: []}), tokenIds);

  expect([...store.metadata.keys()]).toEqual(
    tokenIds.slice(1).map(tokenId => `mainnet/${tokenId}`),
  );
});
