export * from './fake-api';
export * from './fake-services';
export * from './press-button';
export * from './render-screen';
