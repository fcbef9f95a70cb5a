import {getTotalStakedSun} from '@app/core/chain/account';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  loadRecording,
  loadSuccessfulRecordings,
} from '@test/support/endpoint-recordings';

function readAccount(name: string) {
  const {client, parameters} = loadRecording(name);
  return client.getAccount(parameters.address);
}

describe('getaccount', () => {
  test.each(loadSuccessfulRecordings('getaccount'))(
    'reads the exact balance of $name',
    async ({client, parameters, text}) => {
      const digits = /"balance": ?"?(\d+)/.exec(text)?.[1] ?? '0';

      const account = await client.getAccount(parameters.address);

      expect(account && account.balanceSun).toBe(
        text === '{}' ? null : BigInt(digits),
      );
    },
  );

  test('separates own, delegated and received stake', async () => {
    expect((await readAccount('getaccount-staked'))?.stake).toEqual({
      bandwidth: {
        undelegatedSun: 4_100_000_000n,
        delegatedOutSun: 400_000_000n,
        legacySun: 0n,
        delegatedInSun: 300_000_000n,
      },
      energy: {
        undelegatedSun: 14_000_000_000n,
        delegatedOutSun: 5_000_000_000n,
        legacySun: 0n,
        delegatedInSun: 700_000_000n,
      },
    });
  });

  test('the total stake equals the vote power that the node reports', async () => {
    const {tronPowerLimit} = loadRecording('getaccountresource-staked').reply;

    const account = await readAccount('getaccount-staked');

    expect(getTotalStakedSun(account!)).toBe(
      BigInt(tronPowerLimit) * 1_000_000n,
    );
  });

  test('an unstake with no type is bandwidth', async () => {
    expect((await readAccount('getaccount-staked'))?.unstakes).toEqual([
      {
        resource: 'energy',
        amountSun: 1_000_000_000n,
        unlockTimeMs: 1_800_783_612_000,
      },
      {
        resource: 'bandwidth',
        amountSun: 500_000_000n,
        unlockTimeMs: 1_800_783_612_000,
      },
    ]);
  });

  test('reads the votes and the last claim', async () => {
    expect(await readAccount('getaccount-after-claim')).toMatchObject({
      lastClaimTimeMs: 1_799_617_326_000,
      votes: [
        {address: 'TUJ2YbSDGtCqzRz7quPQidRCMC98jDAPXc', count: 600_000n},
        {address: 'TDsWXR86aKu4u3DnJiZrVxwuwDitd19qve', count: 400_000n},
      ],
    });
  });

  test('reads multi-signature permissions', async () => {
    const keys = [
      {address: 'TDBAkCEMiL6aneo4HL9RVt3A4ePapBH7xU', weight: 1n},
      {address: TEST_ADDRESS, weight: 1n},
    ];

    expect(await readAccount('getaccount-permission-multisig')).toMatchObject({
      ownerPermission: {id: 0, threshold: 2n, keys, operationsHex: null},
      activePermissions: [
        {
          id: 2,
          threshold: 2n,
          keys,
          operationsHex: '7fff1fc0033ec30f'.padEnd(64, '0'),
        },
      ],
    });
  });

  test('recognises a contract', async () => {
    expect((await readAccount('getaccount-contract'))?.isContract).toBe(true);
  });
});

test.each(loadSuccessfulRecordings('getaccountresource'))(
  'reads the pools of $name',
  async ({client, parameters, reply}) => {
    const getValue = (key: string) => BigInt(reply[key] ?? 0);

    expect(await client.getAccountResources(parameters.address)).toEqual({
      freeBandwidth: {
        limit: getValue('freeNetLimit'),
        used: getValue('freeNetUsed'),
      },
      stakedBandwidth: {limit: getValue('NetLimit'), used: getValue('NetUsed')},
      energy: {limit: getValue('EnergyLimit'), used: getValue('EnergyUsed')},
      networkSupply: {
        bandwidth: {
          limit: getValue('TotalNetLimit'),
          weightTrx: getValue('TotalNetWeight'),
        },
        energy: {
          limit: getValue('TotalEnergyLimit'),
          weightTrx: getValue('TotalEnergyWeight'),
        },
      },
    });
  },
);
