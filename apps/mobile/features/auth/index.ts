export { SignInPrompt } from './components/sign-in-prompt';
export { useRequireSignIn } from './hooks/use-require-sign-in';
export { authScreens } from './routes';
export {
    onSignOut,
    refreshCurrentUser,
    restoreSession,
    setCurrentUser,
    signOut,
    startSessionRefresh,
} from './session';
export { useCurrentUser, useSessionStore } from './store';
