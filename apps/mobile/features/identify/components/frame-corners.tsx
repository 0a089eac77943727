import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useTheme } from '@/theme';

const STROKE = 4;
const OUTSET = -STROKE + 1;
const RADIUS = 10;
const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Draws viewfinder brackets on the corners of the parent view. */
export function FrameCorners({ color }: { color: ColorName }): ReactElement[] {
    const { colors } = useTheme();
    return CORNERS.map((corner) => (
        <View
            key={corner}
            style={[styles.corner, styles[corner], { borderColor: colors[color] }]}
        />
    ));
}

const TOP = { top: OUTSET, borderTopWidth: STROKE };
const BOTTOM = { bottom: OUTSET, borderBottomWidth: STROKE };
const LEFT = { left: OUTSET, borderLeftWidth: STROKE };
const RIGHT = { right: OUTSET, borderRightWidth: STROKE };

const styles = StyleSheet.create({
    corner: { position: 'absolute', width: 28, height: 28, maxWidth: '40%', maxHeight: '40%' },
    topLeft: { ...TOP, ...LEFT, borderTopLeftRadius: RADIUS },
    topRight: { ...TOP, ...RIGHT, borderTopRightRadius: RADIUS },
    bottomLeft: { ...BOTTOM, ...LEFT, borderBottomLeftRadius: RADIUS },
    bottomRight: { ...BOTTOM, ...RIGHT, borderBottomRightRadius: RADIUS },
});
