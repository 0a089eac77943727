import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { type ColorName, useTheme } from '@/theme';

const DURATION_MS = 1800;
const FALL_DISTANCE = 180;
/** Consecutive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;
const PARTICLE_COLORS: ColorName[] = ['accent', 'gold', 'wishlist', 'tileGreen'];

type Particle = { angle: number; distance: number; color: ColorName };

const PARTICLES: Particle[] = Array.from({ length: 48 }, (_, index) => ({
    angle: index * GOLDEN_ANGLE,
    distance: 170 + index * 4,
    color: PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'gold',
}));

/** One burst from the centre of its parent. With reduced motion it ends at once, unseen. */
export function Confetti(): ReactElement {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    }, [progress]);
    return (
        <View style={styles.origin}>
            {PARTICLES.map((particle) => (
                <ConfettiParticle key={particle.angle} {...particle} progress={progress} />
            ))}
        </View>
    );
}

function ConfettiParticle({
    angle,
    distance,
    color,
    progress,
}: Particle & { progress: SharedValue<number> }): ReactElement {
    const { colors } = useTheme();
    const motionStyle = useAnimatedStyle(() => {
        const time = progress.get();
        const radius = distance * (1 - (1 - time) ** 4);
        return {
            opacity: 1 - time ** 4,
            transform: [
                { translateX: Math.cos(angle) * radius },
                { translateY: Math.sin(angle) * radius + FALL_DISTANCE * time ** 2 },
                { rotate: `${angle + time * 8}rad` },
            ],
        };
    });
    return (
        <Animated.View style={[styles.particle, { backgroundColor: colors[color] }, motionStyle]} />
    );
}

const styles = StyleSheet.create({
    origin: { position: 'absolute', top: '50%', left: '50%' },
    particle: { position: 'absolute', width: 8, height: 14, borderRadius: 2 },
});
