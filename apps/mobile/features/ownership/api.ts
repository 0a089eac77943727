import type { Ownership, OwnershipBatchResponse, OwnershipPage } from '@boxling/contract';
import { api } from '@/lib/api';
import type { OwnershipTransport } from './data/transport';

/** Abort `signal` when the session ends, so that no request is sent with another account's token. */
export function createOwnershipTransport(signal: AbortSignal): OwnershipTransport {
    return {
        async fetchPage(cursor) {
            return (await api.get<OwnershipPage>('/me/ownership', { params: { cursor }, signal }))
                .data;
        },
        async putOwnership(itemId, write) {
            return (await api.put<Ownership>(`/ownership/${itemId}`, write, { signal })).data;
        },
        async postBatch(changes) {
            const response = await api.post<OwnershipBatchResponse>(
                '/ownership/batch',
                { changes },
                { signal }
            );
            return response.data.results;
        },
    };
}
