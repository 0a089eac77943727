export * from './accounts';
export * from './catalogue';
export * from './media';
export * from './ownership';
export * from './posts';
export * from './system';
