import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the queries whose key starts with `keyName` and `id` whenever the screen gains focus. */
export function useRefetchOnFocus(keyName: string, id: string): void {
    const queryClient = useQueryClient();
    useFocusEffect(
        useCallback(() => {
            queryClient.invalidateQueries({ queryKey: [keyName, id] }, { cancelRefetch: false });
        }, [queryClient, keyName, id])
    );
}
