import {emitNetworkState} from '@test/support/native/mock-net-info';

import {createNativeConnectivity} from './native-connectivity';

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('fetch must not be called'));

test('reports each change of the connection once', () => {
  const values: boolean[] = [];
  createNativeConnectivity().subscribe(value => values.push(value));
  [true, false, false, true].forEach(emitNetworkState);

  expect(values).toEqual([false, true]);
});

test('counts an unknown state as online', () => {
  const connectivity = createNativeConnectivity();
  emitNetworkState(null);

  expect(connectivity.getValue()).toBe(true);
});

test('sends no reachability request', () => {
  createNativeConnectivity();
  emitNetworkState(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
