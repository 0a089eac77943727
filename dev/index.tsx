import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Required conditionally, because some native modules throw when a browser imports them.
registerRootComponent(
    Platform.OS === 'web'
        ? require('./browser/browser-app').BrowserApp
        : require('./phone-app').PhoneApp
);
