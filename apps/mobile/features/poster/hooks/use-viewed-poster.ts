import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { SavedPoster } from '../rules/poster';
import { useSavedPoster } from '../store';

/** Returns the poster that a screen shows, and closes the screen once that poster is deleted. */
export function useViewedPoster(posterId: string): SavedPoster | undefined {
    const navigation = useNavigation();
    const poster = useSavedPoster(posterId);
    // `goBack` closes the top screen, whichever screen calls it.
    const shouldClose = useIsFocused() && poster === undefined;
    useEffect(() => {
        if (shouldClose) navigation.goBack();
    }, [shouldClose, navigation]);
    return poster;
}
