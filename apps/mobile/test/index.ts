export * from './fake-api';
export * from './fake-services';
export * from './render-screen';
