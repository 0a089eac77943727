import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { PALETTES } from '@/theme';

/** Positions and radii are fractions of the window width. */
const GLOWS = [
    { id: 'blue-glow', color: PALETTES.light.accent, opacity: 0.9, x: 0.12, y: 0.28, radius: 0.85 },
    { id: 'red-glow', color: PALETTES.light.wishlist, opacity: 0.55, x: 1.02, y: 0.5, radius: 0.7 },
];

export function SignInBackdrop(): ReactElement {
    const { width, height } = useWindowDimensions();
    return (
        <Svg width={width} height={height} style={styles.backdrop}>
            <Defs>
                {GLOWS.map(({ id, color, opacity }) => (
                    <RadialGradient key={id} id={id}>
                        <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                        <Stop offset={0.35} stopColor={color} stopOpacity={opacity * 0.7} />
                        <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.18} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                ))}
            </Defs>
            {GLOWS.map(({ id, x, y, radius }) => (
                <Circle
                    key={id}
                    cx={x * width}
                    cy={y * width}
                    r={radius * width}
                    fill={`url(#${id})`}
                />
            ))}
        </Svg>
    );
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
