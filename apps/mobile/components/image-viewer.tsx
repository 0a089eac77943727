import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { ColorSchemeContext, PALETTES } from '@/theme';
import { Header } from './header';
import { RemoteImage } from './remote-image';

const MAX_ZOOM_SCALE = 4;

type ImageViewerProps = { urls: string[]; initialIndex: number; onClose: () => void };

/** Shows images full screen while mounted, with paging, pinch and double-tap zoom. */
export function ImageViewer({ urls, initialIndex, onClose }: ImageViewerProps): ReactElement {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [index, setIndex] = useState(initialIndex);
    return (
        <Modal
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}
        >
            <ColorSchemeContext value="dark">
                <GestureHandlerRootView style={styles.backdrop}>
                    <StatusBar style="light" />
                    <Gallery
                        data={urls}
                        initialIndex={initialIndex}
                        maxScale={MAX_ZOOM_SCALE}
                        onIndexChange={setIndex}
                        onSwipe={(direction) => {
                            if (direction === 'down') onClose();
                        }}
                        renderItem={(url) => (
                            <RemoteImage
                                url={url}
                                size="large"
                                contentFit="contain"
                                style={{ width, height }}
                            />
                        )}
                    />
                    <View style={[styles.header, { top: insets.top }]}>
                        <Header
                            backKind="close"
                            onBack={onClose}
                            title={urls.length > 1 ? `${index + 1} / ${urls.length}` : undefined}
                        />
                    </View>
                </GestureHandlerRootView>
            </ColorSchemeContext>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: PALETTES.dark.background },
    header: { position: 'absolute', left: 0, right: 0 },
});
