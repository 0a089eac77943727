export { posterScreens } from './routes';
export { startPosterCleanup } from './store';
