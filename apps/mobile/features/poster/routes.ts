import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { GeneratedPosterScreen } from './screens/generated-poster-screen';
import { MyPostersScreen } from './screens/my-posters-screen';
import { PosterBuilderScreen } from './screens/poster-builder-screen';
import { SavedPosterScreen } from './screens/saved-poster-screen';

export const posterScreens = {
    PosterBuilder: { screen: PosterBuilderScreen, options: MODAL_SCREEN_OPTIONS },
    GeneratedPoster: { screen: GeneratedPosterScreen },
    MyPosters: { screen: MyPostersScreen },
    SavedPoster: { screen: SavedPosterScreen },
};
