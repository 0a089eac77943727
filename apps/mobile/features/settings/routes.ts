import { DeleteAccountScreen } from './screens/delete-account-screen';
import { GuidelinesScreen } from './screens/guidelines-screen';
import { SettingsScreen } from './screens/settings-screen';

export const settingsScreens = {
    Settings: { screen: SettingsScreen },
    Guidelines: { screen: GuidelinesScreen },
    DeleteAccount: { screen: DeleteAccountScreen },
};
