import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme';
import type { TabsProps } from './segmented-control';
import { Text } from './text';
import { Touchable } from './touchable';

export function UnderlineTabs<Value extends string>({
    options,
    value,
    onChange,
    style,
}: TabsProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="tablist" style={[styles.bar, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        disabled={option.isDisabled}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, isSelected && styles.selected]}
                    >
                        <Text
                            variant="bodyStrong"
                            color={isSelected ? 'foreground' : 'mutedForeground'}
                            isCentered
                            isCompact
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.separator },
    tab: {
        flex: 1,
        minHeight: 48,
        justifyContent: 'center',
        marginBottom: -1,
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    selected: { borderBottomColor: colors.foreground },
}));
