import type { Brand } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { BrandLogo } from '../brand-logo';

export function BrandRow({ brand }: { brand: Brand }): ReactElement {
    const { t } = useTranslation('catalogue');
    const navigation = useNavigation();
    return (
        <ListRow
            title={brand.name}
            titleVariant="headline"
            subtitle={t('seriesCount', { count: brand.seriesCount })}
            leading={<BrandLogo brand={brand} size={48} />}
            onPress={() => navigation.navigate('Brand', { brandId: brand.id })}
        />
    );
}
