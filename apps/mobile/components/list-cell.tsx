import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of `List`. FlashList throws if a layout event reaches the handler of
 * a removed row (https://github.com/Shopify/flash-list/issues/2291), so a late event goes to the
 * cell's current handler, or to none once the cell has unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
    const onLayoutRef = useRef(onLayout);
    useLayoutEffect(() => {
        onLayoutRef.current = onLayout;
        return () => {
            onLayoutRef.current = undefined;
        };
    }, [onLayout]);
    return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
