import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { ImportScreen } from './screens/import-screen';

export const spreadsheetScreens = {
    ImportSpreadsheet: { screen: ImportScreen, options: MODAL_SCREEN_OPTIONS },
};
