import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { createListHook } from '../../src/api/createRestHooks';
import { createStore } from '../../src/store';

const useNumberPages = createListHook('numbers', '/numbers');

/** Answers with an endless list that has one number on each page. */
async function requestPage({ params: { cursor = 1 } }) {
  return { data: { items: [cursor], nextCursor: cursor + 1 } };
}

test('calls of loadMore during a refetch add exactly one page', async () => {
  const services = {
    workspace: {
      http: { request: requestPage },
      outbox: { getDeliveryCount: () => 0 },
    },
  };
  services.store = createStore(services);
  const { result } = renderHook(() => useNumberPages({}), {
    wrapper: props => <StoreProvider {...props} store={services.store} />,
  });
  await waitFor(() => expect(result.current.hasMore).toBe(true));

  const { refetch, loadMore } = result.current;
  await act(() => Promise.all([refetch(), loadMore(), loadMore()]));
  await waitFor(() => expect(result.current.data.items).toEqual([1, 2]));
});
