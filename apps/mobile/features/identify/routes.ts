import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { CropScreen } from './screens/crop-screen';
import { MatchesScreen } from './screens/matches-screen';

export const identifyScreens = {
    IdentifyCrop: { screen: CropScreen, options: MODAL_SCREEN_OPTIONS },
    IdentifyMatches: { screen: MatchesScreen },
};
