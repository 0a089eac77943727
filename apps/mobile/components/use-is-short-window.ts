import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone, where illustrations shrink to leave room for the content. */
export function useIsShortWindow(): boolean {
    return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
