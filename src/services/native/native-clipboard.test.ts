import {createNativeClipboard} from './native-clipboard';

jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return {
    getString: async () => content,
    setString: (text: string) => (content = text),
  };
});

test('reads the text that was written', async () => {
  const clipboard = createNativeClipboard();
  clipboard.writeText('text');

  expect(await clipboard.readText()).toBe('text');
});
