import type { AppThunk } from '../createAppStore';
import type { addTagTypes } from './generated';

export type CacheTagType = (typeof addTagTypes)[number] | 'TransactionPages';
type CacheTag = CacheTagType | { type: CacheTagType; id: string };

const FIRST_DELAY_MS = 100;
const MIN_INTERVAL_MS = 1000;

/** Merges a burst of invalidations into at most one call of invalidateTags per MIN_INTERVAL_MS. */
export function createInvalidationScheduler(
  invalidateTags: (tags: CacheTag[]) => void,
) {
  const pendingTags = new Map<string, CacheTag>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushTags() {
    timer = undefined;
    if (pendingTags.size > 0) {
      const tags = [...pendingTags.values()];
      pendingTags.clear();
      timer = setTimeout(flushTags, MIN_INTERVAL_MS);
      invalidateTags(tags);
    }
  }

  return {
    addTags(tags: readonly CacheTag[]) {
      tags.forEach((tag) => pendingTags.set(JSON.stringify(tag), tag));
      timer ??= setTimeout(flushTags, FIRST_DELAY_MS);
    },
    clearTags() {
      pendingTags.clear();
      clearTimeout(timer);
      timer = undefined;
    },
  };
}

export type InvalidationScheduler = ReturnType<
  typeof createInvalidationScheduler
>;

export function scheduleInvalidation(tags: readonly CacheTag[]): AppThunk {
  return (_dispatch, _getState, { invalidationScheduler }) =>
    invalidationScheduler.addTags(tags);
}
