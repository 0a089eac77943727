import { type Item, LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { ListGroupCell } from '@/components/list-group';
import { Notice } from '@/components/notice';
import { SelectionMark } from '@/components/selection-mark';
import { Text } from '@/components/text';
import { showErrorToast, showToast } from '@/components/toast';
import { useBottomInset } from '@/components/use-bottom-inset';
import { ItemRow, refreshCatalogue, useCatalogueStatus } from '@/features/catalogue';
import { SCREEN_MARGIN } from '@/theme';
import { useDraftStore } from '../../draft/store';
import { addDraftTags, removeDraftTag } from '../../draft/tags';
import { useTagCandidates } from '../../hooks/use-tag-candidates';

export function TagCandidates({ query }: { query: string }): ReactElement {
    const { t } = useTranslation(['feed', 'common']);
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    const catalogueStatus = useCatalogueStatus();
    const items = useTagCandidates(query);
    const retryAction = {
        label: t('common:retry'),
        onPress: () => refreshCatalogue().catch(showErrorToast),
    };

    const header = (
        <>
            {catalogueStatus !== 'ready' && (
                <Notice
                    icon="cloud-download-outline"
                    message={t('tags.partialCatalogue')}
                    action={catalogueStatus === 'loading' ? undefined : retryAction}
                    style={styles.heading}
                />
            )}
            {query === '' && items.length > 0 && (
                <Text
                    role="heading"
                    variant="footnoteStrong"
                    color="mutedForeground"
                    style={styles.heading}
                >
                    {t('tags.recent')}
                </Text>
            )}
        </>
    );
    return (
        <List
            key={query}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
                    <CandidateRow item={item} />
                </ListGroupCell>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <EmptyState
                    isInline
                    icon="search-outline"
                    title={query === '' ? t('tags.promptTitle') : t('tags.noMatchTitle')}
                    message={query === '' ? t('tags.promptMessage') : t('tags.noMatchMessage')}
                />
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
                paddingTop: 4,
                paddingHorizontal: SCREEN_MARGIN,
                paddingBottom,
            }}
        />
    );
}

function CandidateRow({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation('feed');
    const tags = useDraftStore((draft) => draft.tags);
    const isTagged = tags.some(({ itemId }) => itemId === item.id);

    function toggleTag(): void {
        if (isTagged) removeDraftTag(item.id);
        else if (tags.length < LIMITS.postTagCount) addDraftTags([item]);
        else showToast(t('tags.limit', { max: LIMITS.postTagCount }));
    }

    return (
        <ItemRow
            item={item}
            role="checkbox"
            aria-checked={isTagged}
            trailing={<SelectionMark isSelected={isTagged} />}
            onPress={toggleTag}
        />
    );
}

const styles = StyleSheet.create({ heading: { marginBottom: 8 } });
