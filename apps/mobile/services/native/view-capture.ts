import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Size, ViewCapture } from '../types';
import { toFileUri } from './file-uri';

export const viewCapture: ViewCapture = {
    async captureView(view: View, size: Size): Promise<string> {
        // The width and height options are points on iOS and pixels on Android.
        const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
        const path = await captureRef(view, {
            format: 'png',
            result: 'tmpfile',
            // iOS only. The default strategy can return a blank image for an off-screen view.
            useRenderInContext: true,
            width: size.width / pixelsPerUnit,
            height: size.height / pixelsPerUnit,
        });
        return toFileUri(path);
    },
};
