import {
  createClientWithReply,
  createStubChainClient,
} from '@test/support/stub-chain-client';

const SIGNED_HEX = '0a0201';
const LOST_REPLY = 'lost reply';

/** Each element is the reply code of one attempt. */
async function broadcastWithCodes(codes: string[]) {
  const {client, requests} = createStubChainClient((_request, index) => {
    const code = codes[index];
    if (code === LOST_REPLY) {
      throw new TypeError('Network request failed');
    }
    return {result: code === 'SUCCESS', code, message: ''};
  });
  const {status} = await client.broadcastTransaction(SIGNED_HEX);
  return {
    status,
    sentHexes: requests.map(({body}) => JSON.parse(body!).transaction),
  };
}

test.each<[string[], string]>([
  [['SUCCESS'], 'accepted'],
  [['DUP_TRANSACTION_ERROR'], 'unknown'],
  [['SIGERROR'], 'refused'],
  [['CONTRACT_VALIDATE_ERROR'], 'refused'],
  [['CONTRACT_EXE_ERROR'], 'refused'],
  [['BANDWITH_ERROR'], 'refused'],
  [['TAPOS_ERROR'], 'refused'],
  [['TRANSACTION_EXPIRATION_ERROR'], 'refused'],
  [['TOO_BIG_TRANSACTION_ERROR'], 'refused'],
  [['SERVER_BUSY', 'SUCCESS'], 'accepted'],
  [['SERVER_BUSY', 'SERVER_BUSY'], 'refused'],
  [['NO_CONNECTION', 'BLOCK_UNSOLIDIFIED'], 'refused'],
  [['SERVER_BUSY', LOST_REPLY], 'unknown'],
  [[LOST_REPLY, 'SUCCESS'], 'accepted'],
  [[LOST_REPLY, LOST_REPLY], 'unknown'],
  [[LOST_REPLY, 'DUP_TRANSACTION_ERROR'], 'unknown'],
  [[LOST_REPLY, 'TRANSACTION_EXPIRATION_ERROR'], 'unknown'],
  [['NOT_ENOUGH_EFFECTIVE_CONNECTION', 'SERVER_BUSY'], 'unknown'],
  [['OTHER_ERROR', 'CONTRACT_VALIDATE_ERROR'], 'unknown'],
  [['A_FUTURE_CODE', 'A_FUTURE_CODE'], 'unknown'],
])('attempts %j with the same bytes end as %s', async (codes, status) => {
  expect(await broadcastWithCodes(codes)).toEqual({
    status,
    sentHexes: codes.map(() => SIGNED_HEX),
  });
});

test.each(['{}', '<html>', '{"Error":"internal server error"}'])(
  'the reply %s leaves the outcome unknown',
  async text => {
    expect(
      await createClientWithReply(text).broadcastTransaction(SIGNED_HEX),
    ).toEqual({status: 'unknown'});
  },
);

test('fault 12: a hex refusal message is decoded', async () => {
  const client = createClientWithReply({
    code: 'TAPOS_ERROR',
    message: Buffer.from('Tapos check error.').toString('hex'),
  });

  expect(await client.broadcastTransaction(SIGNED_HEX)).toEqual({
    status: 'refused',
    code: 'TAPOS_ERROR',
    message: 'Tapos check error.',
  });
});
