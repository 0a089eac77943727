import { QueryClient } from '@tanstack/react-query';

/**
 * `networkMode: 'always'` makes an offline call fail at once with the code `offline`. The default
 * would pause it and leave a spinner on screen.
 */
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            refetchOnReconnect: true,
            retry: false,
            staleTime: 15_000,
        },
        mutations: { networkMode: 'always' },
    },
});
