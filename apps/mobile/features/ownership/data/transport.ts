import type {
    Ownership,
    OwnershipBatch,
    OwnershipPage,
    OwnershipResult,
    OwnershipWrite,
} from '@boxling/contract';

/** The ownership calls of the API. Each rejects with an `ApiError`. */
export interface OwnershipTransport {
    fetchPage(cursor: string | null): Promise<OwnershipPage>;
    putOwnership(itemId: string, write: OwnershipWrite): Promise<Ownership>;
    postBatch(changes: OwnershipBatch['changes']): Promise<OwnershipResult[]>;
}
