import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { createThemedStyles, RADIUS, SCREEN_MARGIN } from '@/theme';

/** A recessed row between a profile's counts and its tabs. */
export function ShortcutRow(props: ListRowProps): ReactElement {
    const styles = useStyles();
    return <ListRow titleVariant="bodyStrong" style={styles.row} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
    row: {
        marginBottom: 8,
        marginHorizontal: SCREEN_MARGIN,
        borderRadius: RADIUS.card,
        backgroundColor: colors.inset,
    },
}));
