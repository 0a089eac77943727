import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/list-group';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { retryChange, useOwnership } from '@/features/ownership';
import { useIsOnline } from '@/lib/connectivity';
import { SCREEN_MARGIN } from '@/theme';
import { useIsLongName } from '../../hooks/use-is-long-name';
import type { ItemDetails } from '../../rules/catalogue';
import { RarityBadge } from '../rarity-badge';
import { SeriesRow } from '../series-row';
import { NoteField } from './note-field';
import { QuantityRow } from './quantity-row';
import { StatusButton } from './status-button';

/** The name, series and ownership controls of Item detail. */
export function ItemPanel({ item, series, brand }: ItemDetails): ReactElement {
    const { t } = useTranslation('catalogue');
    const navigation = useNavigation();
    const isLongName = useIsLongName(item.name);
    return (
        <View style={styles.panel}>
            <View style={styles.titleRow}>
                <Text
                    role="heading"
                    variant={isLongName ? 'title' : 'largeTitle'}
                    style={styles.title}
                >
                    {item.name}
                </Text>
                <RarityBadge item={item} size="regular" />
            </View>
            {item.isArchived ? (
                <Notice
                    icon="archive-outline"
                    message={t('item.archived', { series: series.name })}
                />
            ) : (
                <ListGroup>
                    <SeriesRow
                        series={series}
                        detail={brand.name}
                        onPress={() => navigation.navigate('Series', { seriesId: series.id })}
                    />
                </ListGroup>
            )}
            <View style={styles.statusRow}>
                <StatusButton itemId={item.id} status="owned" />
                <StatusButton itemId={item.id} status="wanted" />
            </View>
            <ListGroup>
                <QuantityRow itemId={item.id} />
                <NoteField itemId={item.id} />
            </ListGroup>
            <SyncNotice itemId={item.id} />
        </View>
    );
}

function SyncNotice({ itemId }: { itemId: string }): ReactElement | null {
    const { t } = useTranslation(['catalogue', 'common']);
    const isOnline = useIsOnline();
    const { syncState } = useOwnership(itemId);
    if (syncState === 'failed') {
        return (
            <Notice
                icon="alert-circle"
                isError
                message={t('item.syncFailed')}
                action={{ label: t('common:retry'), onPress: () => retryChange(itemId) }}
            />
        );
    }
    if (syncState === 'pending' && !isOnline)
        return <Notice icon="cloud-offline-outline" message={t('item.syncPending')} />;
    return null;
}

const styles = StyleSheet.create({
    panel: { gap: 10, paddingTop: 14, paddingHorizontal: SCREEN_MARGIN },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 6,
    },
    title: { flexShrink: 1 },
    statusRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
