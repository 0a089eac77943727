import type { IdentifyStatus } from '@boxling/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchIdentifyStatus } from '../api';

const POLL_INTERVAL_MS = 3000;

/** Polls the state of the photo index while the screen is focused and the index is not ready. */
export function useIdentifyStatus(): IdentifyStatus | undefined {
    const { data } = useQuery({
        queryKey: ['identify', 'status'],
        queryFn: fetchIdentifyStatus,
        enabled: useIsFocused(),
        refetchInterval: ({ state }) => (state.data?.isReady === false ? POLL_INTERVAL_MS : false),
    });
    return data;
}
