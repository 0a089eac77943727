import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { SectionTitle } from '@/components/section-title';
import { Text } from '@/components/text';
import { useIsOnline } from '@/lib/connectivity';
import { RADIUS, SCREEN_MARGIN } from '@/theme';
import { useItemPosts } from '../hooks/use-post-lists';
import { PostThumbnail } from './post/post-thumbnail';

const THUMBNAIL_SIZE = 136;

/** A full-width section of the posts that tag an item; absent offline and when there are none. */
export function ItemPosts({ itemId }: { itemId: string }): ReactElement | null {
    const { t } = useTranslation('feed');
    const isOnline = useIsOnline();
    const { entries, loadMore } = useItemPosts(itemId);
    const posts = entries.filter((post) => !post.deleted);
    if (!isOnline || posts.length === 0) return null;

    return (
        <View>
            <SectionTitle style={styles.title}>{t('itemPosts')}</SectionTitle>
            <FlatList
                horizontal
                data={posts}
                renderItem={({ item: post }) => (
                    <View style={styles.tile}>
                        <PostThumbnail post={post} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
                        <View aria-hidden style={styles.byline}>
                            <Avatar user={post.author} size={20} />
                            <Text
                                variant="footnoteStrong"
                                isCompact
                                numberOfLines={1}
                                style={styles.handle}
                            >
                                {post.author?.handle ?? t('deletedAccount')}
                            </Text>
                        </View>
                    </View>
                )}
                onEndReached={loadMore}
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.list}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    title: { paddingHorizontal: SCREEN_MARGIN },
    list: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
    tile: { width: THUMBNAIL_SIZE, gap: 8 },
    thumbnail: { borderRadius: RADIUS.field },
    byline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    handle: { flex: 1 },
});
