import {TEST_ADDRESS} from '@dev/test-credentials';
import {createAccount} from '@test/support/account-fixtures';
import {
  COUNTERPARTY_ADDRESS,
  USDT_CONTRACT_ADDRESS,
} from '@test/support/sample-addresses';

import type {Account, Permission} from './account';
import {
  checkPermissions,
  findForeignSigners,
  findSigningPermissionId,
} from './permissions';

/** Only bit 1, which is TransferContract. */
const TRANSFER_ONLY_HEX = '02'.padEnd(64, '0');

function createPermission(
  addresses: string[],
  fields: Partial<Permission> = {},
): Permission {
  const keys = addresses.map(address => ({address, weight: 1n}));
  return {id: 0, threshold: 1n, keys, operationsHex: null, ...fields};
}

function createAccountWithPermissions(
  ownerPermission: Permission | null,
  ...activePermissions: Permission[]
): Account {
  return createAccount({ownerPermission, activePermissions});
}

describe('findSigningPermissionId', () => {
  const transferOnlyAccount = createAccountWithPermissions(
    createPermission([COUNTERPARTY_ADDRESS]),
    createPermission([TEST_ADDRESS], {id: 3, operationsHex: TRANSFER_ONLY_HEX}),
  );

  test('reads an absent owner permission as the own key', () => {
    expect(
      findSigningPermissionId(createAccountWithPermissions(null), 'transfer'),
    ).toBe(0);
  });

  test('fault 19: finds none when the own key is below the threshold', () => {
    const account = createAccountWithPermissions(
      createPermission([TEST_ADDRESS, COUNTERPARTY_ADDRESS], {threshold: 2n}),
    );

    expect(findSigningPermissionId(account, 'transfer')).toBeNull();
  });

  test('finds an active permission that allows the type', () => {
    expect(findSigningPermissionId(transferOnlyAccount, 'transfer')).toBe(3);
  });

  test('ignores an active permission that does not allow the type', () => {
    expect(
      findSigningPermissionId(transferOnlyAccount, 'tokenTransfer'),
    ).toBeNull();
  });
});

describe('findForeignSigners', () => {
  test('lists a foreign key in an active permission', () => {
    const account = createAccountWithPermissions(
      null,
      createPermission([COUNTERPARTY_ADDRESS], {id: 2}),
    );

    expect(findForeignSigners(account)).toEqual([COUNTERPARTY_ADDRESS]);
  });

  test('lists foreign keys that meet the threshold together', () => {
    const foreignAddresses = [COUNTERPARTY_ADDRESS, USDT_CONTRACT_ADDRESS];
    const account = createAccountWithPermissions(
      createPermission([TEST_ADDRESS, ...foreignAddresses], {threshold: 2n}),
    );

    expect(findForeignSigners(account)).toEqual(foreignAddresses);
  });

  test('leaves out a foreign key that needs the own key', () => {
    const account = createAccountWithPermissions(
      createPermission([TEST_ADDRESS, COUNTERPARTY_ADDRESS], {threshold: 2n}),
    );

    expect(findForeignSigners(account)).toEqual([]);
  });
});

describe('checkPermissions', () => {
  const foreignPermission = createPermission([COUNTERPARTY_ADDRESS]);

  test('an unchanged account has no risk', () => {
    expect(
      checkPermissions(createAccountWithPermissions(null)).risk,
    ).toBeNull();
  });

  test('fault 19: a foreign owner key disables sending and staking', () => {
    expect(
      checkPermissions(createAccountWithPermissions(foreignPermission)),
    ).toEqual({
      risk: 'cannotSend',
      foreignSigners: [COUNTERPARTY_ADDRESS],
      canSend: false,
      canStake: false,
    });
  });

  test('fault 19: reports a foreign key beside the own key', () => {
    const account = createAccountWithPermissions(null, {
      ...foreignPermission,
      id: 2,
    });

    expect(checkPermissions(account)).toMatchObject({
      risk: 'foreignKey',
      canSend: true,
    });
  });

  test('an active permission for transfers enables only sending', () => {
    const account = createAccountWithPermissions(
      foreignPermission,
      createPermission([TEST_ADDRESS], {
        id: 2,
        operationsHex: TRANSFER_ONLY_HEX,
      }),
    );

    expect(checkPermissions(account)).toMatchObject({
      risk: 'restricted',
      canSend: true,
      canStake: false,
    });
  });
});
