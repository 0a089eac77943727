import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { BlockedCollectorsScreen } from './screens/blocked-collectors-screen';
import { EditProfileScreen } from './screens/edit-profile-screen';
import { FindCollectorsScreen } from './screens/find-collectors-screen';
import { FollowListScreen } from './screens/follow-list-screen';
import { ProfileScreen } from './screens/profile-screen';

export const profileScreens = {
    Profile: { screen: ProfileScreen },
    FollowList: { screen: FollowListScreen },
    EditProfile: { screen: EditProfileScreen, options: MODAL_SCREEN_OPTIONS },
    FindCollectors: { screen: FindCollectorsScreen },
    BlockedCollectors: { screen: BlockedCollectorsScreen },
};
