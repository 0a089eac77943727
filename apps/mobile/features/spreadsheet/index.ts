export { useExportCollection } from './hooks/use-export-collection';
export { spreadsheetScreens } from './routes';
