import {fireEvent, screen, within} from '@testing-library/react-native';

import {TEST_PASSCODE} from '@dev/test-credentials';

import {pressButton, pressKeys} from './render-app';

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
