export { PushListener } from './components/push-listener';
export { useUpdateProfile } from './hooks/use-update-profile';
export { startLiveUpdates } from './live-updates';
export { profileScreens } from './routes';
export { MyProfileScreen } from './screens/my-profile-screen';
