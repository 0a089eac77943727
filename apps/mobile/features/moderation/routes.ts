import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { AddItemsScreen } from './screens/add-items-screen';
import { ConsoleScreen } from './screens/console-screen';
import { EditBrandScreen } from './screens/edit-brand-screen';
import { EditItemScreen } from './screens/edit-item-screen';
import { EditSeriesScreen } from './screens/edit-series-screen';
import { ManageBrandScreen } from './screens/manage-brand-screen';
import { ManageSeriesScreen } from './screens/manage-series-screen';
import { ReorderItemsScreen } from './screens/reorder-items-screen';

export const moderationScreens = {
    ModeratorConsole: { screen: ConsoleScreen },
    ManageBrand: { screen: ManageBrandScreen },
    ManageSeries: { screen: ManageSeriesScreen },
    EditBrand: { screen: EditBrandScreen, options: MODAL_SCREEN_OPTIONS },
    EditSeries: { screen: EditSeriesScreen, options: MODAL_SCREEN_OPTIONS },
    EditItem: { screen: EditItemScreen, options: MODAL_SCREEN_OPTIONS },
    AddItems: { screen: AddItemsScreen, options: MODAL_SCREEN_OPTIONS },
    ReorderItems: { screen: ReorderItemsScreen, options: MODAL_SCREEN_OPTIONS },
};
