export * from './accounts';
export * from './catalogue';
export * from './media';
export * from './ownership';
export * from './posts';
export * from './realtime';
export * from './relations';
export * from './system';
