export { CollectionScreen } from './screens/collection-screen';
