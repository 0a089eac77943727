import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';
import { Icon } from './icon';

type SelectionMarkProps = { isSelected: boolean; style?: StyleProp<ViewStyle> };

/** The round check box of a multi-select; the control around it carries the state. */
export function SelectionMark({ isSelected, style }: SelectionMarkProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.mark, isSelected && styles.selected, style]}>
            {isSelected && <Icon name="checkmark" size={16} color="inverseForeground" />}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    mark: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 1.5,
        borderColor: colors.mutedForeground,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.foreground, backgroundColor: colors.foreground },
}));
