import { MODAL_SCREEN_OPTIONS } from '@/lib/navigation';
import { SignInScreen } from './screens/sign-in-screen';

export const authScreens = {
    SignIn: { screen: SignInScreen, options: MODAL_SCREEN_OPTIONS },
};
