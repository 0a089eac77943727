import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form-text-field';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { useBrand } from '@/features/catalogue';
import type { FormControl, seriesFormSchema } from '../../rules/forms';
import { ImageField } from './image-field';
import { NameField } from './name-field';

type SeriesFieldsProps = { control: FormControl<typeof seriesFormSchema>; onPickBrand: () => void };

export function SeriesFields({ control, onPickBrand }: SeriesFieldsProps): ReactElement {
    const { t } = useTranslation('moderation');
    const { field: cover } = useController({ control, name: 'cover' });
    const brand = useBrand(useWatch({ control, name: 'brandId' }));
    return (
        <>
            <ImageField kind="cover" value={cover.value} onChange={cover.onChange} />
            <NameField control={control} name="name" label={t('form.name')} />
            <FormTextField
                control={control}
                name="releaseYear"
                label={t('series.year')}
                placeholder={t('form.optional')}
                invalidMessage={t('series.invalidYear', {
                    min: LIMITS.minReleaseYear,
                    max: LIMITS.maxReleaseYear,
                })}
                inputMode="numeric"
            />
            <ListGroup>
                <ListRow
                    title={t('brand.label')}
                    value={brand?.name}
                    leading={<IconTile icon="pricetag" color="tileBlue" />}
                    onPress={onPickBrand}
                />
            </ListGroup>
        </>
    );
}
