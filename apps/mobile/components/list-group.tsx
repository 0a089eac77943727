import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';

type ListGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A card of rows with a separator between them. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View style={style}>
            {rows.map((row, index) => (
                <ListGroupCell
                    key={row.key}
                    isFirst={index === 0}
                    isLast={index === rows.length - 1}
                >
                    {row}
                </ListGroupCell>
            ))}
        </View>
    );
}

type ListGroupCellProps = ListGroupProps & { isFirst: boolean; isLast: boolean };

/** One row's part of a `ListGroup` card, for use in a virtualised list. */
export function ListGroupCell({
    children,
    isFirst,
    isLast,
    style,
}: ListGroupCellProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.cell, isFirst && styles.first, isLast && styles.last, style]}>
            {children}
            {!isLast && <View style={styles.separator} />}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    cell: { overflow: 'hidden', backgroundColor: colors.card },
    first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    separator: { height: 1, backgroundColor: colors.separator },
}));
