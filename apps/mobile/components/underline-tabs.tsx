import type { ReactElement } from 'react';
import { createThemedStyles } from '@/theme';
import { TabList, type TabsProps } from './tab-list';

export function UnderlineTabs<Value extends string>(props: TabsProps<Value>): ReactElement {
    const styles = useStyles();
    return <TabList styles={styles} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
    list: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.separator },
    touchArea: { minHeight: 48, marginBottom: -1 },
    tab: {
        flexGrow: 1,
        justifyContent: 'center',
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: colors.foreground },
}));
