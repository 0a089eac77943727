import { LIMITS } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { useDraftStore } from '../../draft/store';
import { removeDraftTag } from '../../draft/tags';
import { TagChip } from '../tag-chip';

export function TagEditor(): ReactElement {
    const { t } = useTranslation('feed');
    const navigation = useNavigation();
    const tags = useDraftStore((draft) => draft.tags);
    return (
        <ListGroup>
            <ListRow
                leading={<IconTile icon="pricetag" color="tileBlue" />}
                title={t('tags.title')}
                value={
                    tags.length > 0 ? `${tags.length} / ${LIMITS.postTagCount}` : t('tags.optional')
                }
                onPress={() => navigation.navigate('TagFigures')}
            />
            {tags.length > 0 && (
                <View style={styles.chips}>
                    {tags.map((tag) => (
                        <TagChip
                            key={tag.itemId}
                            tag={tag}
                            icon="close-circle"
                            aria-label={t('tags.remove', { name: tag.name })}
                            onPress={() => removeDraftTag(tag.itemId)}
                        />
                    ))}
                </View>
            )}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
});
