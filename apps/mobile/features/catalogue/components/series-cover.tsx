import type { MediaSize, Series } from '@boxling/contract';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RemoteImage } from '@/components/remote-image';
import { useSeriesTint } from '../hooks/use-series-tint';
import { ImagePlaceholder } from './image-placeholder';

type SeriesCoverProps = { series: Series; size?: MediaSize; style?: StyleProp<ViewStyle> };

export function SeriesCover({ series, size, style }: SeriesCoverProps): ReactElement {
    const backgroundColor = useSeriesTint(series.id);
    return (
        <RemoteImage
            url={series.coverUrl}
            size={size}
            fallback={<ImagePlaceholder backgroundColor={backgroundColor} />}
            style={[{ backgroundColor }, style]}
        />
    );
}
