import type { ReactElement } from 'react';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import { TabList, type TabsProps } from './tab-list';

export function SegmentedControl<Value extends string>(props: TabsProps<Value>): ReactElement {
    const styles = useStyles();
    return <TabList styles={styles} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
    list: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.separator },
    touchArea: { minHeight: MIN_TOUCH_SIZE, padding: 3 },
    tab: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderRadius: RADIUS.field - 3,
    },
    selectedTab: { backgroundColor: colors.selectedSegment },
    label: { fontSize: 14, lineHeight: 18 },
}));
