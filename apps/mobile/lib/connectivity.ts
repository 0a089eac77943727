import { create } from 'zustand';

export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
    return useConnectivityStore((state) => state.isOnline);
}

export function getIsOnline(): boolean {
    return useConnectivityStore.getState().isOnline;
}

export function setIsOnline(isOnline: boolean): void {
    useConnectivityStore.setState({ isOnline });
}

export function onReconnect(listener: () => void): () => void {
    return useConnectivityStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) listener();
    });
}
