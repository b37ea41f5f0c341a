import { DAY_MS, SECOND_MS } from '@amblekin/core/rules/days';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../device/storage';
import { isFinalRefusal } from '../lib/api';

// Raise this when a saved reply changes its form; older caches are then dropped.
const CACHE_FORMAT = '1';

// Bounds what is saved of a board that was scrolled a long way.
const SAVED_PAGES = 2;

function firstPages(data: unknown) {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) }
    : data;
}

/** A board whose refresh failed is saved as it last loaded, without the failure. */
function asLastLoaded(client: PersistedClient) {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      data: firstPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** One account's server state, filled from storage before any screen shows. */
export async function openBoardCache(storage: KeyValueStore) {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 10 * SECOND_MS,
        gcTime: 20 * DAY_MS,
        refetchOnWindowFocus: false,
      },
    },
  });
  const saving = {
    queryClient: queries,
    buster: CACHE_FORMAT,
    persister: createAsyncStoragePersister({
      key: 'boards',
      storage: { ...storage, removeItem: key => storage.removeMany([key]) },
      serialize: asLastLoaded,
    }),
  };
  // A cache that cannot be read is only a slower start.
  await persistQueryClientRestore({ ...saving, maxAge: Infinity }).catch(() => {});
  const stopSaving = persistQueryClientSubscribe({
    ...saving,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.saved === true && state.data !== undefined && !isFinalRefusal(state.error),
    },
  });
  return {
    queries,
    close() {
      stopSaving();
      queries.clear();
    },
  };
}
