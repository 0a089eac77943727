import { type ReactElement, type ReactNode, useId } from 'react';
import Svg, {
    Circle,
    Defs,
    Ellipse,
    LinearGradient,
    Path,
    RadialGradient,
    Stop,
    Rect as SvgRect,
} from 'react-native-svg';
import { PALETTES } from '@/theme';
import { insetRect, type Rect, type Shelf } from '../../rules/geometry';
import { POSTER_COLORS } from '../../rules/palettes';
import { CanvasBox } from './canvas-box';
import { useCanvas } from './canvas-context';

/** A four-pointed star of radius 10 around the origin. */
const SPARKLE_PATH = 'M0 -10 Q1.6 -1.6 10 0 Q1.6 1.6 0 10 Q-1.6 1.6 -10 0 Q-1.6 -1.6 0 -10 Z';

/** Positions and radii as fractions of the arch's width. */
const ARCH_SPARKLES = [
    { x: 0.94, y: 0.08, radius: 0.05 },
    { x: 1.02, y: 0.19, radius: 0.026 },
    { x: 0.85, y: 0.02, radius: 0.018 },
    { x: 0.03, y: 0.15, radius: 0.032 },
    { x: 0.1, y: 0.07, radius: 0.016 },
];
const ARCH_SPARKLE_MARGIN = 48;

/**
 * Draws in the poster's coordinates, clipped to `rect`. Android rasterises each SVG into a bitmap
 * of its full size, so a drawing covers only the area that it needs.
 */
function Drawing({ rect, children }: { rect: Rect; children: ReactNode }): ReactElement {
    return (
        <CanvasBox rect={rect}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}
                preserveAspectRatio="none"
            >
                {children}
            </Svg>
        </CanvasBox>
    );
}

export function Arch({ rect, isSecret }: { rect: Rect; isSecret: boolean }): ReactElement {
    const { palette } = useCanvas();
    const fillId = useId();
    const glowId = useId();
    const { x, y, width, height } = rect;
    const radius = width / 2;
    const corner = width * 0.055;
    const outline = `M${x} ${y + radius} a${radius} ${radius} 0 0 1 ${width} 0 V${y + height - corner} q0 ${corner} ${-corner} ${corner} H${x + corner} q${-corner} 0 ${-corner} ${-corner} Z`;
    return (
        <Drawing rect={insetRect(rect, -ARCH_SPARKLE_MARGIN)}>
            <Defs>
                <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={palette.accent} />
                    <Stop offset="1" stopColor={palette.faintAccent} />
                </LinearGradient>
                <RadialGradient id={glowId}>
                    <Stop offset="0" stopColor={POSTER_COLORS.highlight} stopOpacity={0.32} />
                    <Stop offset="1" stopColor={POSTER_COLORS.highlight} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Path d={outline} fill={`url(#${fillId})`} />
            <Path d={outline} fill={`url(#${glowId})`} />
            {ARCH_SPARKLES.map((sparkle) => (
                <Path
                    key={sparkle.x}
                    d={SPARKLE_PATH}
                    transform={`translate(${x + sparkle.x * width} ${y + sparkle.y * width}) scale(${(sparkle.radius * width) / 10})`}
                    fill={isSecret ? PALETTES.light.gold : palette.accent}
                />
            ))}
        </Drawing>
    );
}

export function ShelfBoard({ shelf: { surface, front } }: { shelf: Shelf }): ReactElement {
    const { palette } = useCanvas();
    const shadowId = useId();
    const taper = Math.min(40, surface.height * 0.7);
    const shadowHeight = Math.min(36, surface.height);
    const corner = front.height * 0.2;
    const bottom = front.y + front.height;
    return (
        <Drawing rect={{ ...surface, height: surface.height + front.height + shadowHeight }}>
            <Defs>
                <LinearGradient id={shadowId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={POSTER_COLORS.shadow} stopOpacity={0.16} />
                    <Stop offset="1" stopColor={POSTER_COLORS.shadow} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            <Path
                d={`M${front.x + corner} ${bottom} h${front.width - 2 * corner} l${-taper} ${shadowHeight} H${front.x + corner + taper} Z`}
                fill={`url(#${shadowId})`}
            />
            <Path
                d={`M${front.x} ${front.y} l${taper} ${-surface.height} h${front.width - 2 * taper} l${taper} ${surface.height} v1 H${front.x} Z`}
                fill={palette.lightAccent}
            />
            <SvgRect {...front} rx={corner} fill={palette.accent} />
            <SvgRect {...front} height={corner} fill={palette.accent} />
        </Drawing>
    );
}

/** A sealed blind box, shown in place of a missing image. It fills its parent. */
export function PiecePlaceholder(): ReactElement {
    const { palette } = useCanvas();
    return (
        <Svg testID="poster-placeholder" width="100%" height="100%" viewBox="0 0 100 100">
            <Ellipse
                cx={51}
                cy={92}
                rx={34}
                ry={3.5}
                fill={POSTER_COLORS.shadow}
                fillOpacity={0.12}
            />
            <Path d="M22 27 L34 17 H80 V83 L68 93 H22 Z" fill={palette.darkAccent} />
            <Path d="M22 27 L34 17 H80 L68 27 Z" fill={palette.lightAccent} />
            <Path d="M22 27 H68 V93 H22 Z" fill={palette.accent} />
            <Circle cx={45} cy={59} r={17} fill={palette.card} />
            <Path
                d="M39.5 55 a5.5 5.5 0 1 1 8.6 4.5 q-3.1 1.9 -3.1 4"
                fill="none"
                stroke={palette.text}
                strokeWidth={3.4}
                strokeLinecap="round"
            />
            <Circle cx={45} cy={69} r={2.1} fill={palette.text} />
            <Path
                d={SPARKLE_PATH}
                transform="translate(60 36) scale(0.45)"
                fill={POSTER_COLORS.highlight}
            />
            <Path
                d={SPARKLE_PATH}
                transform="translate(29 84) scale(0.32)"
                fill={POSTER_COLORS.highlight}
            />
        </Svg>
    );
}

export function SecretMark({ rect }: { rect: Rect }): ReactElement {
    return (
        <CanvasBox rect={rect}>
            <Svg width="100%" height="100%" viewBox="-15 -15 30 30">
                <Circle
                    r={14}
                    fill={PALETTES.light.secretBackground}
                    stroke={PALETTES.light.gold}
                />
                <Path d={SPARKLE_PATH} fill={PALETTES.light.secretForeground} />
            </Svg>
        </CanvasBox>
    );
}
