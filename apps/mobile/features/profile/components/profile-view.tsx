import type { User } from '@boxling/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/avatar';
import { CollapsingHeader } from '@/components/collapsing-header';
import { List } from '@/components/list';
import { PagedListFooter } from '@/components/paged-list-footer';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { UnderlineTabs } from '@/components/underline-tabs';
import { useBottomInset } from '@/components/use-bottom-inset';
import { useCurrentUser } from '@/features/auth';
import { useUserPosts } from '@/features/feed';
import { createThemedStyles } from '@/theme';
import { useTradeList } from '../hooks/use-trade-list';
import { buildPostRows, buildTradeRows, type GridRow } from '../rules/grid-rows';
import { GridRowView } from './grid-row-view';
import { useBannerHeight } from './profile-banner';
import { PostsState, TradeListState } from './tab-states';
import { TradeMatches } from './trade-matches';

const TABS = ['posts', 'trade'] as const;
type Tab = (typeof TABS)[number];

type ProfileViewProps = {
    user: User;
    /** Reloads `user`, for pull to refresh. */
    onRefresh: () => void;
    /** Replaces the back button. */
    leadingButton?: ReactNode;
    trailingButton: ReactNode;
    /** The part above the tabs. */
    children: ReactNode;
};

export function ProfileView({
    user,
    onRefresh,
    leadingButton,
    trailingButton,
    children,
}: ProfileViewProps): ReactElement {
    const { t } = useTranslation('profile');
    const styles = useStyles();
    const isOwn = useCurrentUser()?.id === user.id;
    const topInset = useSafeAreaInsets().top;
    const paddingBottom = useBottomInset();
    const bannerHeight = useBannerHeight();
    const scrollOffset = useSharedValue(0);
    const listRef = useRef<FlashListRef<GridRow>>(null);
    useScrollToTop(listRef);

    const posts = useUserPosts(user.id);
    const tradeList = useTradeList(user.id, user.showsTradeList);
    const hasTabs = isOwn || user.showsTradeList;
    const [selectedTab, setSelectedTab] = useState<Tab>('posts');
    const tab = hasTabs ? selectedTab : 'posts';
    const rows = useMemo(
        () =>
            tab === 'posts'
                ? buildPostRows(posts.entries)
                : buildTradeRows(tradeList.sections ?? []),
        [tab, posts.entries, tradeList.sections]
    );

    function showTradeList(): void {
        setSelectedTab('trade');
        const offset = Math.max(scrollOffset.get(), bannerHeight);
        // The list is long enough to scroll only once the new rows are laid out.
        requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset, animated: true }));
    }

    function refreshAll(): void {
        onRefresh();
        posts.refresh();
        tradeList.refresh();
    }

    return (
        <Screen isFullBleed background="canvas">
            <List
                ref={listRef}
                data={rows}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                renderItem={({ item }) => <GridRowView row={item} />}
                maintainVisibleContentPosition={{ disabled: true }}
                onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
                onEndReached={tab === 'posts' ? posts.loadMore : undefined}
                refreshing={posts.isRefreshing}
                onRefresh={refreshAll}
                progressViewOffset={topInset}
                contentContainerStyle={{ paddingBottom }}
                ListHeaderComponent={
                    <>
                        {children}
                        {tradeList.sections?.map((section) => (
                            <TradeMatches
                                key={section.kind}
                                section={section}
                                onPress={showTradeList}
                            />
                        ))}
                        {hasTabs ? (
                            <UnderlineTabs
                                options={TABS.map((value) => ({ value, label: t(`${value}.tab`) }))}
                                value={tab}
                                onChange={setSelectedTab}
                            />
                        ) : (
                            <View style={styles.separator} />
                        )}
                    </>
                }
                ListEmptyComponent={
                    tab === 'posts' ? (
                        <PostsState user={user} isOwn={isOwn} query={posts} />
                    ) : (
                        <TradeListState user={user} isOwn={isOwn} query={tradeList} />
                    )
                }
                ListFooterComponent={tab === 'posts' ? <PagedListFooter query={posts} /> : null}
            />
            <CollapsingHeader
                scrollOffset={scrollOffset}
                coverHeight={bannerHeight}
                hasScrim={false}
                background="canvas"
                leading={leadingButton}
                action={trailingButton}
            >
                <View style={styles.title}>
                    <Avatar user={user} size={28} />
                    <Text variant="headline" isCompact numberOfLines={1} style={styles.name}>
                        {user.displayName}
                    </Text>
                </View>
            </CollapsingHeader>
        </Screen>
    );
}

const useStyles = createThemedStyles((colors) => ({
    separator: { height: 1, marginTop: 4, backgroundColor: colors.separator },
    title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
    name: { flexShrink: 1 },
}));
