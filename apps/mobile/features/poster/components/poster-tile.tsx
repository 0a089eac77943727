import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type SheetAction, showActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { formatDate } from '@/lib/dates';
import { createThemedStyles, RADIUS } from '@/theme';
import { usePosterActions } from '../hooks/use-poster-actions';
import { usePosterFile } from '../hooks/use-poster-file';
import type { SavedPoster } from '../rules/poster';
import { PosterImage } from './poster-image';

export const TILE_MARGIN = 6;
const CARD_PADDING = 10;

/** A card of My posters. `width` includes the margin around the card. */
export function PosterTile({
    poster,
    width,
}: {
    poster: SavedPoster;
    width: number;
}): ReactElement {
    const { t } = useTranslation('poster');
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const navigation = useNavigation();
    const uri = usePosterFile(poster.filePath);
    const { sharePoster, editAction, deleteAction } = usePosterActions(poster.id);
    const imageWidth = width - 2 * (TILE_MARGIN + CARD_PADDING);
    const bounds = { width: imageWidth, height: imageWidth * 1.25 };

    function showMenu(): void {
        const shareActions: SheetAction[] = uri
            ? [{ label: t('result.share'), icon: 'share-outline', onPress: () => sharePoster(uri) }]
            : [];
        showActionSheet({
            title: poster.title,
            actions: [...shareActions, editAction, deleteAction],
        });
    }

    return (
        <View style={styles.card}>
            <Touchable
                aria-label={poster.title}
                onPress={() => navigation.navigate('SavedPoster', { posterId: poster.id })}
                style={[styles.image, bounds]}
            >
                <PosterImage poster={poster} uri={uri} bounds={bounds} />
            </Touchable>
            <View style={styles.caption}>
                <View style={styles.text}>
                    <Text variant="footnoteStrong" isCompact numberOfLines={isLargeText ? 2 : 1}>
                        {poster.title}
                    </Text>
                    <Text variant="caption" color="mutedForeground" isCompact numberOfLines={1}>
                        {formatDate(poster.generatedAt)}
                    </Text>
                </View>
                <IconButton
                    icon="ellipsis-horizontal"
                    background="none"
                    label={t('saved.options', { title: poster.title })}
                    onPress={showMenu}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        margin: TILE_MARGIN,
        paddingTop: CARD_PADDING,
        paddingLeft: CARD_PADDING,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    image: { alignItems: 'center', justifyContent: 'center' },
    caption: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
    text: { flex: 1 },
}));
