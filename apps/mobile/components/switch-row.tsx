import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '@/theme';
import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    disabled?: boolean;
};

export function SwitchRow({ isOn, onChange, disabled, ...props }: SwitchRowProps): ReactElement {
    const { colors } = useTheme();
    return (
        <ListRow
            {...props}
            trailing={
                <Switch
                    aria-label={props.title}
                    value={isOn}
                    onValueChange={onChange}
                    disabled={disabled}
                    thumbColor={colors.overlayForeground}
                    trackColor={{ false: colors.track, true: colors.accent }}
                />
            }
        />
    );
}
