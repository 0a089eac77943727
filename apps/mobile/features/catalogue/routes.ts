import { BrandScreen } from './screens/brand-screen';
import { SearchScreen } from './screens/search-screen';
import { SeriesScreen } from './screens/series-screen';

/** Registered in the Catalogue tab's stack, above the tab bar, and in the root stack. */
export const catalogueScreens = {
    Brand: { screen: BrandScreen },
    Series: { screen: SeriesScreen },
    Search: { screen: SearchScreen },
};
