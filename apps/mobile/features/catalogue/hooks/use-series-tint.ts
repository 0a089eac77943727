import { mixColors, useTheme } from '@/theme';
import { useSeries } from './use-catalogue';

const TINT_RATIO = 0.3;

/** Returns the colour behind the item images of a series. */
export function useSeriesTint(seriesId: string): string {
    const { colors } = useTheme();
    const tintColor = useSeries(seriesId)?.tintColor;
    return tintColor ? mixColors(colors.card, tintColor, TINT_RATIO) : colors.accentBackground;
}
