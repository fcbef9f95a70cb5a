import {screen} from '@testing-library/react-native';

import {shortenAddress} from '@app/core/address';
import type {FakeNode} from '@dev/node/fake-node';
import {generateAddress} from '@dev/node/generated-values';
import {createRepresentatives} from '@dev/node/representatives';
import {TEST_ADDRESS, TEST_PASSCODE} from '@dev/test-credentials';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressKeys,
  renderUnlockedApp,
  selectTab,
} from '@test/support/render-app';
import {countRequests, renderStaker} from '@test/support/staking-steps';

/** Gives `counts` to the representatives in rank order: cedar-node, harbor-stake, north-labs and so on. */
function createVotes(node: FakeNode, counts: bigint[]) {
  return counts.map((count, index) => ({
    address: node.state.representatives[index]!.address,
    count,
  }));
}

async function openVote(counts: bigint[]) {
  const environment = await renderStaker(node => {
    node.state.representatives = createRepresentatives(500);
    node.setVotes(TEST_ADDRESS, createVotes(node, counts));
  });
  await pressButton('Vote');
  await screen.findByText('cedar-node.example');
  return environment;
}

async function editCount(name: string, text: string) {
  await pressButton(new RegExp(`for ${name}.example. Edit`));
  await fillField('Your votes', text);
  await pressButton('Save');
  await advanceTime(500);
}

test('fault 28: a vote keeps the prefilled counts and omits a count of 0', async () => {
  const {node} = await openVote([600n, 300n, 100n]);

  await editCount('north-labs', '0');
  await pressButton('Review votes');
  await pressButton('Confirm');
  await pressKeys(TEST_PASSCODE);
  await screen.findByText('Waiting for confirmation');

  expect(node.state.accounts.get(TEST_ADDRESS)!.votes).toEqual(
    createVotes(node, [600n, 300n]),
  );
});

test('a vote for a representative that is missing from the list can be removed', async () => {
  const address = generateAddress('unlisted representative');
  await renderStaker(node =>
    node.updateAccount(TEST_ADDRESS, {votes: [{address, count: 400n}]}),
  );
  await pressButton(/^Your votes/);
  await pressButton(`400 votes for ${shortenAddress(address)}. Edit`);

  await pressButton('Remove');

  expect(screen.getByText('1,000 left')).toBeOnTheScreen();
});

test('Split evenly shares all votes among the chosen representatives', async () => {
  await openVote([100n]);
  await pressButton('Add harbor-stake.example');

  await pressButton('Split evenly');

  expect(screen.getAllByRole('button', {name: /^500 votes for/})).toHaveLength(
    2,
  );
});

test('adding a representative with no votes left suggests an even split', async () => {
  await openVote([1000n]);

  await pressButton('Add harbor-stake.example');

  expect(screen.getByText('Split evenly to share')).toBeOnTheScreen();
});

test('more votes than the vote power disable the review', async () => {
  await openVote([600n, 400n]);

  await editCount('cedar-node', '650');

  expect(screen.getByText(/^50 too many/)).toBeOnTheScreen();
  expect(getButton('Review votes')).toBeDisabled();
});

test('a 31st representative is refused', async () => {
  await openVote(Array.from({length: 30}, () => 1n));
  await fillField('Search representatives', 'meadow-node');

  await pressButton('Add meadow-node.example');

  expect(
    screen.getByText('You can vote for up to 30 representatives.'),
  ).toBeOnTheScreen();
});

test('closing with changed votes asks first', async () => {
  await openVote([100n]);
  await pressButton('Split evenly');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('of 500 representatives, only the mounted rows request a commission', async () => {
  const {node} = await openVote([]);
  await advanceTime(1000);

  expect(countRequests(node, 'getBrokerage')).toBeLessThan(30);
});

test('commissions persist across a restart', async () => {
  const environment = await openVote([]);
  await advanceTime(1000);
  screen.unmount();
  environment.node.clearRequestLog();

  await renderUnlockedApp(environment);
  await selectTab('Staking');
  await pressButton('Vote');
  await screen.findAllByText(/% APR/);

  expect(countRequests(environment.node, 'getBrokerage')).toBe(0);
});
