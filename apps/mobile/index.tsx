import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { App } from './app/app';
import { createNativeServices } from './services/native';

const apiUrl = z
    .url({ protocol: /^https?$/, error: 'EXPO_PUBLIC_API_URL must be the address of the API' })
    .parse(process.env.EXPO_PUBLIC_API_URL);
const services = createNativeServices();

function Root(): ReactNode {
    return <App services={services} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
