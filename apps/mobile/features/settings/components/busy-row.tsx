import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { useTheme } from '@/theme';

/** A row that shows a spinner, and ignores taps, while its action runs. */
export function BusyRow({ isBusy, ...props }: ListRowProps & { isBusy: boolean }): ReactElement {
    const { colors } = useTheme();
    return (
        <ListRow
            aria-busy={isBusy}
            disabled={isBusy}
            trailing={isBusy ? <ActivityIndicator color={colors.foreground} /> : undefined}
            {...props}
        />
    );
}
