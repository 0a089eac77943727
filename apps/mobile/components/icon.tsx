import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon; the control around it carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
