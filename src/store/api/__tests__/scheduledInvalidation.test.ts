import { createInvalidationScheduler } from '../scheduledInvalidation';

jest.useFakeTimers();

test('merges a burst of tags into one invalidation', () => {
  const invalidateTags = jest.fn();
  const scheduler = createInvalidationScheduler(invalidateTags);

  scheduler.addTags(['Overview']);
  scheduler.addTags(['Overview', 'Accounts']);
  jest.runAllTimers();

  expect(invalidateTags.mock.calls).toEqual([[['Overview', 'Accounts']]]);
});

test('invalidates once a second during a stream of events', () => {
  const invalidateTags = jest.fn();
  const scheduler = createInvalidationScheduler(invalidateTags);

  for (let index = 0; index < 500; index += 1) {
    scheduler.addTags(['Overview']);
    jest.advanceTimersByTime(10);
  }

  expect(invalidateTags).toHaveBeenCalledTimes(5);
});
