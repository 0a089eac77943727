import type { Post } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { ImagePager } from '@/components/image-pager';
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';
import { usePostMenu } from '../../hooks/use-content-menu';
import { computePhotoFrame } from '../../rules/photo-frame';
import { AuthorLink, AuthorName } from '../author-link';
import { RelativeTime } from '../relative-time';
import { TagChip } from '../tag-chip';

type PostBodyProps = {
    post: Post;
    /** The post's text. */
    children: ReactNode;
    onHidden?: () => void;
};

/** What a card and the post's screen share: author, menu, photos, text and tags. */
export function PostBody({ post, children, onHidden }: PostBodyProps): ReactElement {
    const { t } = useTranslation('feed');
    const styles = useStyles();
    const windowSize = useWindowDimensions();
    const openMenu = usePostMenu(post, onHidden);
    return (
        <>
            <View style={styles.header}>
                <AuthorLink author={post.author} style={styles.author}>
                    <Avatar user={post.author} size={40} />
                    <View style={styles.byline}>
                        <AuthorName author={post.author} />
                        <RelativeTime timestamp={post.createdAt} />
                    </View>
                </AuthorLink>
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t('post.menu')}
                    background="none"
                    onPress={openMenu}
                />
            </View>
            <ImagePager
                key={`photos-${post.id}`}
                urls={post.photoUrls}
                label={t('post.label', { handle: post.author?.handle ?? t('deletedAccount') })}
                indicator="counter"
                width={windowSize.width}
                {...computePhotoFrame(post.photoSizes, windowSize)}
                pageStyle={styles.photo}
            />
            {children}
            {post.tags.length > 0 && <PostTags key={`tags-${post.id}`} post={post} />}
        </>
    );
}

function PostTags({ post }: { post: Post }): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tags}
        >
            {post.tags.map((tag) => (
                <TagChip
                    key={tag.itemId}
                    role="link"
                    tag={tag}
                    onPress={() => navigation.navigate('Item', { itemId: tag.itemId })}
                />
            ))}
        </ScrollView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingVertical: 8,
        paddingLeft: SCREEN_MARGIN,
        paddingRight: 4,
    },
    author: {
        minHeight: MIN_TOUCH_SIZE,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
    },
    byline: { flexShrink: 1 },
    photo: { backgroundColor: colors.inset },
    tags: { gap: 8, paddingTop: 10, paddingHorizontal: SCREEN_MARGIN },
}));
