import { socketPushService } from '@/lib/socket-push';
import type { DeviceServices } from '../types';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { files } from './files';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { imageCache } from './image-cache';
import { imageEditor } from './image-editor';
import { photoPicker } from './photo-picker';
import { shareSheet } from './share-sheet';
import { systemAppearance } from './system-appearance';
import { systemSettings } from './system-settings';
import { tokenStorage } from './token-storage';
import { viewCapture } from './view-capture';

export function createNativeServices(): DeviceServices {
    return {
        tokenStorage,
        photoPicker,
        imageEditor,
        imageCache,
        viewCapture,
        gallery,
        shareSheet,
        files,
        clipboard,
        systemSettings,
        systemAppearance,
        haptics,
        connectivity,
        push: socketPushService,
    };
}
