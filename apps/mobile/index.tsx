import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { App } from './app/app';
import { createNativeServices } from './services/native';

// Both platforms block cleartext HTTP to a remote host in a release build.
const protocol = __DEV__ ? /^https?$/ : /^https$/;
const apiUrl = z
    .url({ protocol, error: 'EXPO_PUBLIC_API_URL must be the HTTPS address of the API' })
    .parse(process.env.EXPO_PUBLIC_API_URL);
const services = createNativeServices();

function Root(): ReactNode {
    return <App services={services} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
