export { settingsScreens } from './routes';
export { startSettings } from './start-settings';
