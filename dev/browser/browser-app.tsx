import type { ReactNode } from 'react';
import { App } from '@/app/app';
import type { DeviceServices } from '@/services/types';
import { DEV_API_URL } from '../api-url';
import { emitPushMessage, fakePush, sendTestMessages } from '../push.fake';
import { connectivity } from './connectivity';
import { gallery, shareSheet } from './downloads';
import { files } from './files';
import { imageCache } from './image-cache';
import { imageEditor } from './image-editor';
import { photoPicker } from './photo-picker';
import { STORAGE_KEYS } from './preview-settings';
import { systemSettings } from './system-settings';
import { tokenStorage } from './token-storage';
import { viewCapture } from './view-capture';

const services: DeviceServices = {
    tokenStorage,
    photoPicker,
    imageEditor,
    imageCache,
    viewCapture,
    gallery,
    shareSheet,
    files,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    systemSettings,
    systemAppearance: { setColorScheme: () => {} },
    haptics: { playImpact: () => {}, playSuccess: () => {} },
    connectivity,
    push: fakePush,
};

const apiUrl = sessionStorage.getItem(STORAGE_KEYS.apiUrl) ?? DEV_API_URL;

window.boxling = { emitPushMessage, sendTestMessages };

export function BrowserApp(): ReactNode {
    return <App services={services} apiUrl={apiUrl} />;
}
