import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { BrandLogo, useBrand, useBrandSeries } from '@/features/catalogue';
import { EntryHeading } from '../components/catalogue/entry-heading';
import { EntryList } from '../components/catalogue/entry-list';
import { ResourceView } from '../components/catalogue/resource-view';
import { OfflineNotice } from '../components/offline-notice';
import { useOpenEntry } from '../hooks/use-open-entry';

export function ManageBrandScreen({ route }: StaticScreenProps<{ brandId: string }>): ReactElement {
    const { brandId } = route.params;
    const { t } = useTranslation('moderation');
    const navigation = useNavigation();
    const openEntry = useOpenEntry();
    const brand = useBrand(brandId);
    const series = useBrandSeries(brandId);

    return (
        <Screen>
            <Header>
                {brand && (
                    <Button
                        size="small"
                        variant="card"
                        icon="create-outline"
                        label={t('brand.edit')}
                        onPress={() => navigation.navigate('EditBrand', { brand })}
                    />
                )}
            </Header>
            {brand && (
                <EntryHeading
                    image={<BrandLogo brand={brand} size={64} />}
                    name={brand.name}
                    summary={t('series.count', { count: brand.seriesCount })}
                />
            )}
            <OfflineNotice />
            <ResourceView
                resource={series}
                emptyState={
                    <EmptyState
                        icon="albums-outline"
                        title={t('series.emptyTitle')}
                        message={t('series.emptyMessage')}
                    />
                }
            >
                <EntryList
                    entries={series.data}
                    getRowProps={(entry) => ({ onPress: () => openEntry(entry) })}
                />
            </ResourceView>
            <BottomBar>
                <Button
                    icon="add"
                    label={t('series.new')}
                    onPress={() => navigation.navigate('EditSeries', { brandId })}
                    style={styles.action}
                />
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
