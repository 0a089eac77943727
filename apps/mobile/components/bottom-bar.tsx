import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';
import { CompactTextContext } from './compact-text-context';
import { useBottomInset } from './use-bottom-inset';

const VERTICAL_PADDING = 12;

type BottomBarProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A row of main actions below the scrolling content. */
export function BottomBar({ children, style }: BottomBarProps): ReactElement {
    const styles = useStyles();
    const paddingBottom = Math.max(useBottomInset(), VERTICAL_PADDING);
    return (
        <View style={[styles.bar, { paddingBottom }, style]}>
            <CompactTextContext value>{children}</CompactTextContext>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingTop: VERTICAL_PADDING,
        paddingHorizontal: SCREEN_MARGIN,
        borderTopWidth: 1,
        borderTopColor: colors.separator,
        backgroundColor: colors.card,
    },
}));
