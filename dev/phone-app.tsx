import type { ReactNode } from 'react';
import { DevSettings } from 'react-native';
import { App } from '@/app/app';
import { createNativeServices } from '@/services/native';
import { DEV_API_URL } from './api-url';
import { fakePush, sendTestMessages } from './push.fake';

const services = { ...createNativeServices(), push: fakePush };

DevSettings.addMenuItem('Send test push messages', sendTestMessages);

export function PhoneApp(): ReactNode {
    return <App services={services} apiUrl={DEV_API_URL} />;
}
