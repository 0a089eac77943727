import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, useTheme } from '@/theme';

type ScreenProps = {
    children: ReactNode;
    background?: ColorName;
    /** Lets the content run under the status bar, for a cover image. */
    isFullBleed?: boolean;
};

/** The root of a screen. It pads the top inset; a `BottomBar` or the content pads the bottom one. */
export function Screen({
    children,
    background = 'background',
    isFullBleed = false,
}: ScreenProps): ReactElement {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[
                styles.screen,
                { backgroundColor: colors[background], paddingTop: isFullBleed ? 0 : insets.top },
            ]}
        >
            <FocusedStatusBar />
            {children}
        </View>
    );
}

function FocusedStatusBar(): ReactElement | null {
    const { scheme } = useTheme();
    const isFocused = useIsFocused();
    return isFocused ? <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} /> : null;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
