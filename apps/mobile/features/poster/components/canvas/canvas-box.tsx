import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Rect } from '../../rules/geometry';
import { useCanvas } from './canvas-context';

type CanvasBoxProps = {
    rect: Rect;
    radius?: number;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
};

/** A view positioned in layout units. */
export function CanvasBox({ rect, radius = 0, style, children }: CanvasBoxProps): ReactElement {
    const { scale } = useCanvas();
    const frame: ViewStyle = {
        position: 'absolute',
        left: rect.x * scale,
        top: rect.y * scale,
        width: rect.width * scale,
        height: rect.height * scale,
        borderRadius: radius * scale,
    };
    return <View style={[frame, style]}>{children}</View>;
}
