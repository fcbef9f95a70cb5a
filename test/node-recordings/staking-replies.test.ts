import {
  loadRecording,
  loadSuccessfulRecordings,
} from '@test/support/endpoint-recordings';

describe('staking reads', () => {
  test.each(['listwitnesses', 'listwitnesses-visible-in-body'])(
    '%s gives Base58 representatives by descending votes',
    async name => {
      const witnesses: {address: string; url: string; voteCount: number}[] =
        loadRecording('listwitnesses').reply.witnesses;
      const expectedAddresses = witnesses
        .sort((first, second) => second.voteCount - first.voteCount)
        .map(({address}) => address);

      const representatives =
        await loadRecording(name).client.getRepresentatives();

      expect(representatives.map(({address}) => address)).toEqual(
        expectedAddresses,
      );
    },
  );

  test.each(loadSuccessfulRecordings('getBrokerage'))(
    'reads $name',
    async ({client, parameters, reply}) => {
      expect(await client.getCommissionPercent(parameters.address)).toBe(
        reply.brokerage,
      );
    },
  );

  test.each(loadSuccessfulRecordings('getReward'))(
    'reads $name',
    async ({client, parameters, reply}) => {
      expect(await client.getRewardSun(parameters.address)).toBe(
        BigInt(reply.reward),
      );
    },
  );

  test.each(loadSuccessfulRecordings('getcandelegatedmaxsize'))(
    'reads $name',
    async ({client, parameters, reply}) => {
      expect(
        await client.getDelegatableSun(parameters.owner_address, 'energy'),
      ).toBe(BigInt(reply.max_size ?? 0));
    },
  );

  test.each(loadSuccessfulRecordings('getdelegatedresourceaccountindexv2'))(
    'reads $name',
    async ({client, parameters, reply}) => {
      expect(
        await client.getDelegationCounterparties(parameters.value),
      ).toEqual({
        recipientAddresses: reply.toAccounts ?? [],
        ownerAddresses: reply.fromAccounts ?? [],
      });
    },
  );

  test.each(loadSuccessfulRecordings('getdelegatedresourcev2'))(
    '$name gives one delegation for each amount',
    async ({client, parameters, text}) => {
      const expected = [
        ...text.matchAll(/"frozen_balance_for_(\w+)":(\d+)/g),
      ].map(([, resource, digits]) => ({resource, amountSun: BigInt(digits!)}));

      expect(
        await client.getDelegations(
          parameters.fromAddress,
          parameters.toAddress,
        ),
      ).toMatchObject(expected);
    },
  );

  test('only the locked delegation has an expiry', async () => {
    const {client, parameters} = loadRecording(
      'getdelegatedresourcev2-locked-and-unlocked',
    );

    expect(
      await client.getDelegations(parameters.fromAddress, parameters.toAddress),
    ).toMatchObject([
      {lockExpiryTimeMs: null},
      {lockExpiryTimeMs: 1_799_660_403_000},
    ]);
  });
});
