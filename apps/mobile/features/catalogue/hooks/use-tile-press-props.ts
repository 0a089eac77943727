import { useNavigation } from '@react-navigation/native';
import type { TouchableProps } from '@/components/touchable';

export type TileSelectionProps = {
    /** Undefined outside multi-select. */
    isSelected: boolean | undefined;
    onSelect: (itemId: string) => void;
};

/** A tap opens the item, or toggles it during multi-select, which a long press starts. */
export function useTilePressProps(
    itemId: string,
    { isSelected, onSelect }: TileSelectionProps
): Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress' | 'onLongPress'> {
    const navigation = useNavigation();
    const isSelecting = isSelected !== undefined;
    const selectItem = (): void => onSelect(itemId);
    const openItem = (): void => navigation.navigate('Item', { itemId });
    return {
        role: isSelecting ? 'checkbox' : 'button',
        'aria-checked': isSelected,
        onPress: isSelecting ? selectItem : openItem,
        onLongPress: selectItem,
    };
}
