import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

type LogoProps = { size: number | `${number}%`; color: string; faceColor: string };

/** The Boxling mark: a box with a face under a lifted lid. */
export function Logo({ size, color, faceColor }: LogoProps): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <Rect
                x={4}
                y={11}
                width={92}
                height={19}
                rx={8}
                fill={color}
                transform="rotate(-9 50 20)"
            />
            <Rect x={11} y={39} width={78} height={57} rx={16} fill={color} />
            <Circle cx={36} cy={64} r={6.2} fill={faceColor} />
            <Circle cx={64} cy={64} r={6.2} fill={faceColor} />
            <Path
                d="M43 77.5 Q50 84.5 57 77.5"
                fill="none"
                stroke={faceColor}
                strokeWidth={4.2}
                strokeLinecap="round"
            />
        </Svg>
    );
}
