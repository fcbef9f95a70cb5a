import {FakeClock} from '@dev/fakes/fake-clock';

import type {RequestOptions} from './chain-client';
import {RequestQueue} from './request-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createQueueFixture() {
  const clock = new FakeClock();
  const queue = new RequestQueue(clock);
  const startedNames: string[] = [];
  const finishCallbacks: (() => void)[] = [];
  const addTask = (name: string, options?: RequestOptions) =>
    queue.runTask(() => {
      startedNames.push(name);
      return new Promise<void>(resolve => finishCallbacks.push(resolve));
    }, options);
  const addTasks = (count: number, options?: RequestOptions) => {
    for (let index = 0; index < count; index++) {
      void addTask(`task ${index}`, options);
    }
  };
  return {clock, queue, startedNames, finishCallbacks, addTask, addTasks};
}

test('starts six normal tasks at once, with no timer', async () => {
  const {addTasks, startedNames} = createQueueFixture();

  addTasks(10);
  await Promise.resolve();

  expect(startedNames).toHaveLength(6);
  expect(jest.getTimerCount()).toBe(0);
});

test('a high-priority task starts while normal tasks are stalled', async () => {
  const {addTask, addTasks, startedNames} = createQueueFixture();
  addTasks(20);

  void addTask('send', {priority: 'high'});
  await jest.advanceTimersByTimeAsync(0);

  expect(startedNames).toContain('send');
});

test('low-priority tasks leave room for a normal one', async () => {
  const {addTask, addTasks, startedNames} = createQueueFixture();
  addTasks(20, {priority: 'low'});

  void addTask('balance');
  await jest.advanceTimersByTimeAsync(0);

  expect(startedNames).toContain('balance');
});

test('after a pause, tasks start in priority order', async () => {
  const {queue, addTask, startedNames} = createQueueFixture();
  queue.backOff(0);

  for (const priority of ['low', 'normal', 'high'] as const) {
    void addTask(priority, {priority});
  }
  await jest.advanceTimersByTimeAsync(1100);

  expect(startedNames).toEqual(['high', 'normal', 'low']);
});

test('a failed task frees its slot', async () => {
  const {queue, addTasks, startedNames} = createQueueFixture();

  const failure = queue.runTask(() => Promise.reject(new Error('failed')));
  addTasks(6);
  await expect(failure).rejects.toThrow('failed');
  await jest.advanceTimersByTimeAsync(0);

  expect(startedNames).toHaveLength(6);
});

test('a task cancelled in the queue never starts', async () => {
  const {addTask, addTasks, startedNames, finishCallbacks} =
    createQueueFixture();
  const controller = new AbortController();
  addTasks(6);
  const task = addTask('cancelled', {signal: controller.signal});

  controller.abort();
  await expect(task).rejects.toMatchObject({name: 'AbortError'});
  finishCallbacks.forEach(finish => finish());
  await jest.advanceTimersByTimeAsync(0);

  expect(startedNames).not.toContain('cancelled');
});

test('after backOff, three tasks start in each window', async () => {
  const {queue, addTasks, startedNames} = createQueueFixture();
  queue.backOff(0);
  addTasks(6);

  const startedCounts = [];
  for (const durationMs of [1099, 1, 1099, 1]) {
    await jest.advanceTimersByTimeAsync(durationMs);
    startedCounts.push(startedNames.length);
  }

  expect(startedCounts).toEqual([0, 3, 3, 6]);
});

test('a pause lasts at most 10 s, whatever the server asks for', async () => {
  const {queue, addTasks, startedNames} = createQueueFixture();
  queue.backOff(3_600_000);
  addTasks(1);

  await jest.advanceTimersByTimeAsync(9999);
  expect(startedNames).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(startedNames).toHaveLength(1);
});

test('throttling ends 5 minutes after the last refusal', async () => {
  const {clock, queue, addTasks, startedNames} = createQueueFixture();
  queue.backOff(0);

  clock.advanceTime(5 * 60_000);
  addTasks(6);
  await jest.advanceTimersByTimeAsync(0);

  expect(startedNames).toHaveLength(6);
});
