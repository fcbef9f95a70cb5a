import {Linking} from 'react-native';

import {mockOpenShareSheet} from '@test/support/native/mock-share';

import {createNativeExternalApps} from './native-external-apps';
import {createNativeLifecycle} from './native-lifecycle';

const externalApps = createNativeExternalApps(createNativeLifecycle());

test('shares the text as the message', async () => {
  mockOpenShareSheet.mockResolvedValue({success: true});
  await externalApps.shareText('text');

  expect(mockOpenShareSheet).toHaveBeenCalledWith(
    expect.objectContaining({message: 'text'}),
  );
});

test('resolves when the share sheet is cancelled', async () => {
  mockOpenShareSheet.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(externalApps.shareText('text')).resolves.toBeUndefined();
});

test('rejects when no app opens a URL', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValue(new Error('No Activity found'));

  await expect(externalApps.openUrl('https://example.test')).rejects.toThrow();
});
