export * from './actions';
export * from './hooks/use-ownership';
export {
    applyOwnershipChange,
    getDuplicateCount,
    type OwnershipChange,
    type OwnershipEdit,
    type OwnershipRecord,
    type OwnershipRecords,
    type OwnershipValue,
    type SyncState,
} from './rules/ownership';
export { getOwnership, getOwnershipRecords, type ItemOwnership, useOwnershipStore } from './store';
export * from './sync';
