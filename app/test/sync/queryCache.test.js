import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import noop from 'lodash/noop';
import {
  createQueryClient,
  invalidateAfterWrite,
} from '../../src/services/storage/createQueryClient';
import { openQueryCache } from '../../src/services/storage/openQueryCache';
import { createFakeServices } from '../support/createFakeServices';

const QUERY_KEY = ['record'];

describe('the persisted read cache', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function setUpFetchedQuery(data, meta = { isPersisted: true }) {
    const services = createFakeServices();
    const { queryClient, eraseCache } = await openQueryCache(services, 'author');
    await queryClient.fetchQuery({ queryKey: QUERY_KEY, queryFn: () => data, meta });

    async function readAfterRestart({ userId = 'author', dayCount = 1 } = {}) {
      await jest.advanceTimersByTimeAsync(dayCount * millisecondsInDay);
      const restoredCache = await openQueryCache(services, userId);
      return restoredCache.queryClient.getQueryData(QUERY_KEY);
    }
    return { services, eraseCache, readAfterRestart };
  }

  it.each([
    [29, 'Priya'],
    [31, undefined],
  ])('after %i days holds %s', async (dayCount, expected) => {
    const { readAfterRestart } = await setUpFetchedQuery('Priya');

    expect(await readAfterRestart({ dayCount })).toBe(expected);
  });

  it('shows nothing to another user', async () => {
    const { readAfterRestart } = await setUpFetchedQuery('Priya');

    expect(await readAfterRestart({ userId: 'colleague' })).toBeUndefined();
  });

  it('keeps the first three pages of a list', async () => {
    const { readAfterRestart } = await setUpFetchedQuery({
      pages: ['a', 'b', 'c', 'd'],
      pageParams: [null, 1, 2, 3],
    });

    expect(await readAfterRestart()).toEqual({ pages: ['a', 'b', 'c'], pageParams: [null, 1, 2] });
  });

  it('writes nothing for a query that is not persisted', async () => {
    const { services } = await setUpFetchedQuery('Priya', {});

    await jest.runAllTimersAsync();

    expect(await services.cacheStorage.getAllKeys()).toEqual([]);
  });

  it('stays erased when a throttled write is still due', async () => {
    const { services, eraseCache } = await setUpFetchedQuery('Priya');

    await eraseCache();
    await jest.runAllTimersAsync();

    expect(await services.cacheStorage.getAllKeys()).toEqual([]);
  });
});

describe('invalidateAfterWrite', () => {
  it('restarts a first fetch that began before the write', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest.fn().mockResolvedValueOnce('Before').mockResolvedValue('After');
    new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn }).subscribe(noop);

    await invalidateAfterWrite(queryClient);

    await waitFor(() => expect(queryClient.getQueryData(QUERY_KEY)).toBe('After'));
  });
});
