import {SerialQueue} from './serial-queue';

test('an operation starts only after the previous one has ended', async () => {
  const queue = new SerialQueue();
  const events: string[] = [];
  const recordOperation = (name: string) =>
    queue.enqueue(async () => {
      events.push(`start ${name}`);
      await Promise.resolve();
      events.push(`end ${name}`);
    });

  await Promise.all([recordOperation('first'), recordOperation('second')]);

  expect(events).toEqual([
    'start first',
    'end first',
    'start second',
    'end second',
  ]);
});

test('a rejection reaches only its own caller', async () => {
  const queue = new SerialQueue();
  const error = new Error('write failed');

  const results = await Promise.allSettled([
    queue.enqueue(() => Promise.reject(error)),
    queue.enqueue(async () => 'saved'),
  ]);

  expect(results).toEqual([
    {status: 'rejected', reason: error},
    {status: 'fulfilled', value: 'saved'},
  ]);
});
