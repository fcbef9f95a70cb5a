import type {NavigationProp} from '@react-navigation/native';
import {act, fireEvent, screen, within} from '@testing-library/react-native';

import type {RootRoutes} from '@app/navigation/root-routes';
import {TabsScreen} from '@app/screens/root/tabs-screen';
import type {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {seedWallet} from '@dev/seed-wallet';
import {TEST_PASSCODE} from '@dev/test-credentials';

import {advanceTime, pressButton, pressKeys} from './render-app';

const AUTO_LOCK_MS = 60_000;

export async function createSeededEnvironment() {
  const environment = createFakeEnvironment();
  const wallet = await seedWallet(environment.services);
  return {...environment, wallet};
}

export function getRootNavigation(): NavigationProp<RootRoutes> {
  return screen.UNSAFE_getByType(TabsScreen).props.navigation;
}

export async function triggerAutoLock(device: FakeDevice) {
  act(() => device.lifecycle.setValue('background'));
  device.clock.advanceTime(AUTO_LOCK_MS);
  act(() => device.lifecycle.setValue('active'));
  await advanceTime();
}

export function readDisplayedWords(): string[] {
  return screen
    .queryAllByLabelText(/^Word \d+: /)
    .map(row => row.props['aria-label'].split(': ')[1]);
}

/** From the backup warning to the quiz. Returns the words that were shown. */
export async function writeDownPhrase(): Promise<string[]> {
  await pressButton('Show recovery phrase');
  const words = readDisplayedWords();
  await pressButton('I wrote them down');
  return words;
}

export async function answerQuiz(
  words: string[],
  outcome: 'correct' | 'wrong' = 'correct',
) {
  for (const group of screen.getAllByLabelText(/^Word \d+$/)) {
    const answer = words[Number(group.props['aria-label'].split(' ')[1]) - 1];
    const name = outcome === 'correct' ? answer : new RegExp(`^(?!${answer}$)`);
    fireEvent.press(within(group).getAllByRole('radio', {name})[0]!);
  }
  await pressButton('Continue');
}

export function typePhrase(text: string) {
  fireEvent.changeText(screen.getByLabelText('Recovery phrase'), text);
}

export async function submitPhrase(text: string) {
  typePhrase(text);
  await pressButton('Continue');
}

export async function enterNewPasscode(passcode = TEST_PASSCODE) {
  await pressKeys(passcode);
  await pressKeys(passcode);
}

export async function declineScanOffer() {
  await screen.findByText('Look for more addresses?');
  await pressButton('Not now');
}
