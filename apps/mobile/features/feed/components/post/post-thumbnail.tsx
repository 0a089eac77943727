import { type Post, truncateCodePoints } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/icon';
import { RemoteImage } from '@/components/remote-image';
import { Touchable } from '@/components/touchable';
import { createThemedStyles, RADIUS } from '@/theme';

const LABEL_TEXT_LENGTH = 80;

type PostThumbnailProps = { post: Post; size: number; style?: StyleProp<ViewStyle> };

/** A square of the post's first photo that opens the post. */
export function PostThumbnail({ post, size, style }: PostThumbnailProps): ReactElement {
    const { t } = useTranslation('feed');
    const styles = useStyles();
    const navigation = useNavigation();
    const title = t('post.label', { handle: post.author?.handle ?? t('deletedAccount') });
    return (
        <Touchable
            aria-label={`${title}. ${truncateCodePoints(post.text, LABEL_TEXT_LENGTH)}`}
            onPress={() => navigation.navigate('Post', { postId: post.id })}
            style={[styles.frame, { width: size, height: size }, style]}
        >
            <RemoteImage url={post.photoUrls[0]} style={styles.photo} />
            {post.photoUrls.length > 1 && (
                <View style={styles.albumMark}>
                    <Icon name="copy" size={12} color="overlayForeground" />
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    frame: { overflow: 'hidden', backgroundColor: colors.inset },
    photo: { flex: 1 },
    albumMark: {
        position: 'absolute',
        top: 6,
        right: 6,
        padding: 5,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.overlay,
    },
}));
