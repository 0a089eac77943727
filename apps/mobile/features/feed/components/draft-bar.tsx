import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { confirmAction } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useServices } from '@/services/context';
import { createThemedStyles, RADIUS, SCREEN_MARGIN, useTheme } from '@/theme';
import { clearDraft } from '../draft/lifecycle';
import { publishDraft } from '../draft/publish';
import { useDraftStore, usePublicationStore } from '../draft/store';
import { hasDraftContent } from '../rules/draft';

/** The unpublished post, above the feed: its upload progress, its failure, or a way back to it. */
export function DraftBar(): ReactElement | null {
    const styles = useStyles();
    const hasContent = useDraftStore(hasDraftContent);
    const publication = usePublicationStore();
    if (!hasContent) return null;
    return (
        <View style={styles.bar}>
            {publication.status === 'running' ? (
                <UploadProgress progress={publication.progress} />
            ) : (
                <DraftActions
                    errorMessage={publication.status === 'failed' ? publication.message : undefined}
                />
            )}
        </View>
    );
}

function DraftCover(): ReactElement {
    const styles = useStyles();
    const uri = useDraftStore((draft) => draft.photos[0]?.uri);
    return (
        <View aria-hidden style={styles.cover}>
            {uri ? (
                <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            ) : (
                <Icon name="create-outline" color="mutedForeground" />
            )}
        </View>
    );
}

function UploadProgress({ progress }: { progress: number }): ReactElement {
    const { t } = useTranslation('feed');
    const { colors } = useTheme();
    const styles = useStyles();
    const percentage = Math.floor(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('draft.publishing')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.summary}
        >
            <DraftCover />
            <View style={styles.lines}>
                <Text variant="bodyStrong" isCompact isTabular numberOfLines={1}>
                    {progress < 1 ? t('draft.uploading', { percentage }) : t('draft.publishing')}
                </Text>
                <View style={styles.track}>
                    <View style={[styles.fill, { width: `${percentage}%` }]} />
                </View>
            </View>
            <ActivityIndicator aria-hidden color={colors.mutedForeground} style={styles.spinner} />
        </View>
    );
}

function DraftActions({ errorMessage }: { errorMessage: string | undefined }): ReactElement {
    const { t } = useTranslation(['feed', 'common']);
    const styles = useStyles();
    const navigation = useNavigation();
    const services = useServices();

    async function confirmDiscard(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('draft.discardTitle'),
            message: t('draft.discardMessage'),
            confirmLabel: t('common:discard.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) clearDraft(services.files);
    }

    return (
        <>
            <Touchable
                onPress={() => navigation.navigate('ComposePost', {})}
                style={styles.summary}
            >
                <DraftCover />
                <View style={styles.lines}>
                    <Text
                        variant="bodyStrong"
                        color={errorMessage ? 'destructive' : 'foreground'}
                        isCompact
                        numberOfLines={1}
                    >
                        {errorMessage ? t('draft.failed') : t('draft.unfinished')}
                    </Text>
                    <Text variant="footnote" color="mutedForeground" isCompact numberOfLines={4}>
                        {errorMessage ?? t('draft.resume')}
                    </Text>
                </View>
            </Touchable>
            {errorMessage !== undefined && (
                <Button
                    size="small"
                    label={t('common:retry')}
                    onPress={() => publishDraft(services)}
                />
            )}
            <IconButton
                icon="trash-outline"
                label={t('draft.discard')}
                color="mutedForeground"
                background="none"
                onPress={confirmDiscard}
            />
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {
        minHeight: 70,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingVertical: 6,
        paddingLeft: SCREEN_MARGIN,
        paddingRight: 4,
        borderBottomWidth: 1,
        borderBottomColor: colors.separator,
    },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
    cover: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS.field,
        backgroundColor: colors.inset,
    },
    lines: { flex: 1 },
    track: {
        height: 4,
        marginTop: 6,
        overflow: 'hidden',
        borderRadius: 2,
        backgroundColor: colors.track,
    },
    fill: { flex: 1, backgroundColor: colors.accent },
    spinner: { paddingLeft: 4, paddingRight: 12 },
}));
