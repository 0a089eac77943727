import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '@/components/badge';
import { useSeriesProgress } from '../hooks/use-progress';

type CompletionBadgeProps = { seriesId: string; style?: StyleProp<ViewStyle> };

export function CompletionBadge({ seriesId, style }: CompletionBadgeProps): ReactElement | null {
    const { t } = useTranslation('catalogue');
    const { isComplete, ownedSecretCount } = useSeriesProgress(seriesId);
    if (!isComplete) return null;
    return (
        <Badge
            label={ownedSecretCount > 0 ? t('completeWithSecret') : t('complete')}
            tone="secret"
            icon="trophy"
            style={style}
        />
    );
}
