import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS, SCREEN_MARGIN, useTheme } from '@/theme';
import type { PhotoImport } from '../../hooks/use-photo-import';

/** The photo area of a draft that has no photos yet. */
export function PhotoPrompt({ photoImport }: { photoImport: PhotoImport }): ReactElement {
    const { t } = useTranslation('feed');
    const { colors } = useTheme();
    const styles = useStyles();
    const isBusy = photoImport.pendingCount > 0;
    return (
        <View style={styles.card}>
            <View style={styles.circle}>
                {isBusy ? (
                    <ActivityIndicator color={colors.accent} />
                ) : (
                    <Icon name="images-outline" size={30} color="accent" />
                )}
            </View>
            <Text variant="headline" isCentered>
                {isBusy ? t('compose.preparing') : t('compose.promptTitle')}
            </Text>
            <Text color="mutedForeground" isCentered>
                {t('compose.photoLimit', { max: LIMITS.postPhotoCount })}
            </Text>
            <View style={styles.actions}>
                <Button
                    size="small"
                    icon="images-outline"
                    label={t('compose.gallery')}
                    disabled={isBusy}
                    onPress={() => photoImport.pickImages('gallery')}
                />
                <Button
                    size="small"
                    variant="secondary"
                    icon="camera-outline"
                    label={t('compose.camera')}
                    disabled={isBusy}
                    onPress={() => photoImport.pickImages('camera')}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        alignItems: 'center',
        gap: 2,
        paddingVertical: 24,
        paddingHorizontal: SCREEN_MARGIN,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    circle: {
        width: 64,
        height: 64,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: 10,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accentBackground,
    },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: 8,
        marginTop: 12,
    },
}));
