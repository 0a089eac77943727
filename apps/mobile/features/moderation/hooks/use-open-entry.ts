import { useNavigation } from '@react-navigation/native';
import { type Entry, isItem, isSeries } from '../rules/entries';

export function useOpenEntry(): (entry: Entry) => void {
    const navigation = useNavigation();
    return function openEntry(entry: Entry): void {
        if (isItem(entry))
            navigation.navigate('EditItem', { seriesId: entry.seriesId, item: entry });
        else if (isSeries(entry)) navigation.navigate('ManageSeries', { seriesId: entry.id });
        else navigation.navigate('ManageBrand', { brandId: entry.id });
    };
}
