import type { PushMessage } from '@boxling/contract';
import type { View } from 'react-native';

export type Unsubscribe = () => void;

export type Size = { width: number; height: number };

/** A rectangle in pixels of the upright image. */
export type PixelRect = Size & { x: number; y: number };

/** An image file on the device. `width` and `height` are pixels after EXIF orientation. */
export type LocalImage = Size & { uri: string };

/** Row-major RGBA pixels, four bytes each. */
export type Bitmap = Size & { data: Uint8Array };

export type PhotoPickResult =
    | { status: 'picked'; images: [LocalImage, ...LocalImage[]] }
    | { status: 'cancelled' }
    | { status: 'denied' };

export type SharedFileType = 'image/png' | 'text/csv';

export type PickedDocument = { uri: string; name: string; byteCount: number };

export interface TokenStorage {
    readToken(): Promise<string | null>;
    writeToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}

export type CropperOptions = { size: Size; isCircular: boolean };

export interface PhotoPicker {
    /** Reads the camera permission without prompting. */
    hasCameraPermission(): Promise<boolean>;
    takePhoto(): Promise<PhotoPickResult>;
    pickPhotos(maxCount: number): Promise<PhotoPickResult>;
    /** Picks one photo and opens the native cropper with the aspect ratio of `size`. */
    pickCroppedPhoto(options: CropperOptions): Promise<PhotoPickResult>;
}

export type ImageRenderOptions = {
    crop?: PixelRect;
    /** The longer side is reduced to this many pixels; a smaller image is not enlarged. */
    maxSide: number;
    format: 'jpeg' | 'png';
    /** JPEG quality from 0 to 1. */
    quality?: number;
};

export interface ImageEditor {
    /**
     * Writes an upright temporary copy of `image` without metadata. A remote `image.uri` is read
     * through the disk cache. The size of `image` is used only to place `crop`.
     */
    renderImage(image: LocalImage, options: ImageRenderOptions): Promise<LocalImage>;
    readPixels(image: LocalImage, maxSide: number): Promise<Bitmap>;
}

export interface ImageCache {
    /** Downloads `urls` to the disk cache. Resolves to false if any download failed. */
    prefetchImages(urls: string[]): Promise<boolean>;
}

export interface ViewCapture {
    /**
     * Captures a mounted view as a temporary PNG of exactly `size` pixels; returns its URI. The view
     * must be laid out at `size / PixelRatio.get()` points, with `collapsable={false}`.
     */
    captureView(view: View, size: Size): Promise<string>;
}

export interface Gallery {
    /** Asks for add-only permission when needed. */
    saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface ShareSheet {
    /** Resolves when the sheet closes, whether or not the user shared. */
    shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}

/**
 * Persistent files are addressed by a path relative to the app's document directory, because iOS
 * moves that directory on an app update.
 */
export interface Files {
    /** Copies `sourceUri` to `relativePath`, replacing any file there. */
    storeFile(sourceUri: string, relativePath: string): Promise<void>;
    /** Returns the current URI of a stored file, or null if it does not exist. */
    findStoredFile(relativePath: string): Promise<string | null>;
    /** Deletes a stored file or directory. A path that does not exist is not an error. */
    deleteStoredPath(relativePath: string): Promise<void>;
    /** Writes UTF-8 text to a temporary file; returns its URI. */
    writeTemporaryText(fileName: string, text: string): Promise<string>;
    readBytes(uri: string): Promise<Uint8Array>;
    /** Opens the system document picker; returns null when the user cancels. */
    pickDocument(): Promise<PickedDocument | null>;
    /** Builds a multipart body with the file in the field `file`. */
    createUploadBody(uri: string, mimeType: string): Promise<FormData>;
}

export interface Clipboard {
    copyText(text: string): Promise<void>;
}

export interface SystemSettings {
    openSettings(): Promise<void>;
}

export interface SystemAppearance {
    /** Sets the colour scheme of system UI inside the app: the keyboard, pickers and share sheet. */
    setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}

export interface Haptics {
    playImpact(): void;
    playSuccess(): void;
}

export interface Connectivity {
    /** Calls `listener` with the current state and then on every change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PushService {
    register(): Promise<void>;
    onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export type DeviceServices = {
    tokenStorage: TokenStorage;
    photoPicker: PhotoPicker;
    imageEditor: ImageEditor;
    imageCache: ImageCache;
    viewCapture: ViewCapture;
    gallery: Gallery;
    shareSheet: ShareSheet;
    files: Files;
    clipboard: Clipboard;
    systemSettings: SystemSettings;
    systemAppearance: SystemAppearance;
    haptics: Haptics;
    connectivity: Connectivity;
    push: PushService;
};
