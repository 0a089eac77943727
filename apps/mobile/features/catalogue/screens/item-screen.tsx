import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { CollapsingHeader } from '@/components/collapsing-header';
import { FormScrollView } from '@/components/form-scroll-view';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useRequireSignIn } from '@/features/auth';
import { RADIUS, SCREEN_MARGIN } from '@/theme';
import { hasOpaqueImage, ItemHero } from '../components/item/item-hero';
import { ItemPanel } from '../components/item/item-panel';
import { LoadFailure } from '../components/load-failure';
import { useItemDetails } from '../hooks/use-resources';

const MAX_HERO_HEIGHT_FRACTION = 0.46;

type ItemScreenProps = {
    itemId: string;
    /** Content below the ownership controls, from a feature that depends on this one. */
    footer?: ReactNode;
};

export function ItemScreen({ itemId, footer }: ItemScreenProps): ReactElement {
    const { width, height } = useWindowDimensions();
    const { data, status, refresh } = useItemDetails([itemId]);
    const scrollOffset = useSharedValue(0);
    const heroHeight = Math.min(width, height * MAX_HERO_HEIGHT_FRACTION);
    const [details] = data;

    if (!details) {
        return (
            <Screen>
                <Header />
                {status === 'loading' || status === 'ready' ? (
                    <ItemSkeleton />
                ) : (
                    <LoadFailure status={status} onRetry={refresh} />
                )}
            </Screen>
        );
    }
    return (
        <Screen isFullBleed>
            <FormScrollView
                onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
                contentContainerStyle={styles.content}
            >
                <ItemHero item={details.item} height={heroHeight} />
                <ItemPanel {...details} />
                {footer}
            </FormScrollView>
            <CollapsingHeader
                scrollOffset={scrollOffset}
                coverHeight={heroHeight}
                hasScrim={hasOpaqueImage(details.item)}
            >
                <Text variant="headline" isCentered isCompact numberOfLines={1}>
                    {details.item.name}
                </Text>
            </CollapsingHeader>
            <ShareActions itemId={details.item.id} />
        </Screen>
    );
}

function ShareActions({ itemId }: { itemId: string }): ReactElement {
    const { t } = useTranslation('catalogue');
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();

    function openPosterBuilder(): void {
        navigation.navigate('PosterBuilder', { source: { kind: 'items', itemIds: [itemId] } });
    }

    function openComposer(): void {
        navigation.navigate('ComposePost', { itemIds: [itemId] });
    }

    return (
        <BottomBar>
            <Button
                icon="image-outline"
                label={t('makePoster')}
                onPress={() => requireSignIn(openPosterBuilder)}
                style={styles.action}
            />
            <Button
                variant="secondary"
                label={t('item.post')}
                onPress={() => requireSignIn(openComposer)}
                style={styles.action}
            />
        </BottomBar>
    );
}

function ItemSkeleton(): ReactElement {
    return (
        <SkeletonGroup style={styles.skeleton}>
            <Skeleton height={280} radius={RADIUS.card} />
            <Skeleton width="55%" height={30} />
            <Skeleton height={64} radius={RADIUS.card} />
            <Skeleton height={50} radius={RADIUS.pill} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0, paddingTop: 0, paddingHorizontal: 0, paddingBottom: SCREEN_MARGIN },
    action: { flex: 1 },
    skeleton: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});
