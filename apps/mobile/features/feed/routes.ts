import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { ComposeScreen } from './screens/compose-screen';
import { PostScreen } from './screens/post-screen';
import { ReportScreen } from './screens/report-screen';
import { TagPickerScreen } from './screens/tag-picker-screen';

export const feedScreens = {
    Post: { screen: PostScreen },
    ComposePost: { screen: ComposeScreen, options: MODAL_SCREEN_OPTIONS },
    TagFigures: { screen: TagPickerScreen },
    ReportContent: { screen: ReportScreen, options: MODAL_SCREEN_OPTIONS },
};
