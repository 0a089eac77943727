import type { ReactElement } from 'react';
import { Logo } from '@/components/logo';
import { mixColors, useTheme } from '@/theme';

type ImagePlaceholderProps = { backgroundColor: string };

/** A closed box, shown for a figure or series that has no image. */
export function ImagePlaceholder({ backgroundColor }: ImagePlaceholderProps): ReactElement {
    const { colors } = useTheme();
    return (
        <Logo
            size="44%"
            color={mixColors(backgroundColor, colors.foreground, 0.18)}
            faceColor={backgroundColor}
        />
    );
}
