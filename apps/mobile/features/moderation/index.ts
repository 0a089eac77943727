export { useOpenReportCount } from './hooks/use-reports';
export { moderationScreens } from './routes';
