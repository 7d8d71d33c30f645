import {QueryClient} from '@tanstack/react-query';

// Offline, a query still runs, to answer from the device. The server does the retrying.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
    mutations: {networkMode: 'always'},
  },
});
