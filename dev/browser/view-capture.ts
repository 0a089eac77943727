import { domToBlob } from 'modern-screenshot';
import type { View } from 'react-native';
import type { Size, ViewCapture } from '@/services/types';
import { createFileUri } from './file-uris';

export const viewCapture: ViewCapture = {
    async captureView(view: View, size: Size): Promise<string> {
        if (!(view instanceof HTMLElement)) throw new Error('view is not mounted');
        const { width, height } = getComputedStyle(view);
        const scaleX = size.width / Number.parseFloat(width);
        const scaleY = size.height / Number.parseFloat(height);
        const blob = await domToBlob(view, {
            ...size,
            // As on a phone, the view's own transform is ignored and its layout fills the output.
            style: {
                width,
                height,
                transform: `scale(${scaleX}, ${scaleY})`,
                transformOrigin: '0 0',
            },
        });
        return createFileUri(blob, 'capture.png');
    },
};
