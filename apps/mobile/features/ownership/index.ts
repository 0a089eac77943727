export * from './actions';
export * from './hooks/use-ownership';
export {
    getDuplicateCount,
    type OwnershipEdit,
    type OwnershipRecord,
    type OwnershipRecords,
    type OwnershipValue,
    type RecordSnapshot,
} from './rules/ownership';
export { getOwnership, getOwnershipRecords, useOwnershipStore } from './store';
export * from './sync';
