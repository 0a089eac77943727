import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/theme';

/** True at system text sizes where parts that share a row should be stacked. */
export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale > MAX_FONT_SCALE.compact;
}
