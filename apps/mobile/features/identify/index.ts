export { identifyScreens } from './routes';
export { IdentifyScreen } from './screens/identify-screen';
