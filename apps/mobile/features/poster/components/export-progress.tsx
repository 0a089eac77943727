import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS } from '@/theme';

/** The part of the bar that loading images fills; the capture takes the rest. */
const IMAGES_PERCENT = 85;

type ExportProgressProps = { settledCount: number; totalCount: number; onCancel: () => void };

export function ExportProgress({
    settledCount,
    totalCount,
    onCancel,
}: ExportProgressProps): ReactElement {
    const { t } = useTranslation(['poster', 'common']);
    const styles = useStyles();
    const percent = Math.round((settledCount / totalCount) * IMAGES_PERCENT);
    return (
        <View style={styles.backdrop}>
            <View style={styles.card}>
                <Text role="heading" aria-live="polite" variant="headline" isCentered>
                    {t('export.title')}
                </Text>
                <View
                    accessible
                    role="progressbar"
                    aria-label={t('export.title')}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={styles.track}
                >
                    <View style={[styles.fill, { width: `${percent}%` }]} />
                </View>
                <Text variant="footnote" color="mutedForeground" isCentered isTabular>
                    {settledCount < totalCount
                        ? t('export.loadingImages', { settledCount, totalCount })
                        : t('export.capturing')}
                </Text>
                <Button
                    variant="secondary"
                    size="small"
                    label={t('common:cancel')}
                    onPress={onCancel}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.overlay,
    },
    card: {
        width: 272,
        gap: 12,
        padding: 20,
        paddingBottom: 14,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
        boxShadow: `0 0 0 1px ${colors.separator}, 0 8px 24px rgba(0, 0, 0, 0.3)`,
    },
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.track },
    fill: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
