import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/form-text-field';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useSeries } from '@/features/catalogue';
import type { FormControl, itemFormSchema } from '../../rules/forms';
import { ItemImagesField } from './item-images-field';
import { NameField } from './name-field';

type ItemFieldsProps = { control: FormControl<typeof itemFormSchema>; onPickSeries: () => void };

export function ItemFields({ control, onPickSeries }: ItemFieldsProps): ReactElement {
    const { t } = useTranslation(['moderation', 'common']);
    const { field: images } = useController({ control, name: 'images' });
    const { field: isSecret } = useController({ control, name: 'isSecret' });
    const seriesId = useWatch({ control, name: 'seriesId' });
    const series = useSeries(seriesId);
    return (
        <>
            <ItemImagesField seriesId={seriesId} value={images.value} onChange={images.onChange} />
            <NameField control={control} name="name" label={t('form.name')} />
            <FormTextField
                control={control}
                name="rarityText"
                label={t('item.odds')}
                placeholder={t('form.optional')}
                hint={t('item.oddsHint')}
                invalidMessage={t('common:tooLong', { max: LIMITS.rarityTextLength })}
                keyboardType="numbers-and-punctuation"
            />
            <ListGroup>
                <SwitchRow
                    title={t('item.secret')}
                    leading={<IconTile icon="sparkles" color="tileOrange" />}
                    isOn={isSecret.value}
                    onChange={isSecret.onChange}
                />
                <ListRow
                    title={t('series.label')}
                    value={series?.name}
                    leading={<IconTile icon="albums" color="tileBlue" />}
                    onPress={onPickSeries}
                />
            </ListGroup>
        </>
    );
}
