import { type Item, LIMITS } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScrollView } from '@/components/form-scroll-view';
import { SERVER_ERROR_TYPE } from '@/components/form-text-field';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { getBrandSeries, useSeries } from '@/features/catalogue';
import { saveItem } from '../api';
import { EntryPicker } from '../components/catalogue/entry-picker';
import { MergePicker } from '../components/catalogue/merge-picker';
import { DeleteRow } from '../components/forms/delete-row';
import { FormScreen } from '../components/forms/form-screen';
import { ItemFields } from '../components/forms/item-fields';
import { useCatalogueWriter } from '../hooks/use-catalogue-writer';
import { useImageUpload } from '../hooks/use-image-upload';
import { itemFormSchema } from '../rules/forms';

/** Creates an item when the route has none. */
export function EditItemScreen({
    route,
}: StaticScreenProps<{ seriesId: string; item?: Item }>): ReactElement {
    const { seriesId, item } = route.params;
    const { t } = useTranslation('moderation');
    const getImageUrl = useImageUpload();
    const series = useSeries(seriesId);
    const [view, setView] = useState<'form' | 'seriesPicker' | 'mergePicker'>('form');
    const { control, handleSubmit, getValues, setValue, setError, formState } = useForm({
        resolver: zodResolver(itemFormSchema),
        defaultValues: {
            seriesId,
            name: item?.name ?? '',
            isSecret: item?.isSecret ?? false,
            rarityText: item?.rarityText ?? '',
            images: item?.imageUrls ?? [],
        },
    });
    const writer = useCatalogueWriter(formState.isDirty);

    const submitForm = handleSubmit(({ images, ...fields }) =>
        writer.runWrite({
            async sendRequest(): Promise<void> {
                const imageUrls: string[] = [];
                for (const image of images) imageUrls.push(await getImageUrl(image));
                await saveItem(item, { ...fields, imageUrls });
            },
            message: t('form.saved'),
            conflictMessage: t('images.conflict', { max: LIMITS.itemImageCount }),
            onNameTaken: () =>
                setError(
                    'name',
                    { type: SERVER_ERROR_TYPE, message: t('item.nameTaken') },
                    { shouldFocus: true }
                ),
        })
    );

    if (view === 'mergePicker' && item)
        return <MergePicker item={item} writer={writer} onClose={() => setView('form')} />;
    if (view === 'seriesPicker') {
        return (
            <EntryPicker
                kind="series"
                suggestions={series ? getBrandSeries(series.brandId) : []}
                selectedId={getValues('seriesId')}
                onSelect={({ id }) => setValue('seriesId', id, { shouldDirty: true })}
                onClose={() => setView('form')}
            />
        );
    }
    return (
        <FormScreen
            title={item ? t('item.edit') : t('item.new')}
            isSaving={writer.isPending}
            onSave={submitForm}
        >
            <FormScrollView>
                <ItemFields control={control} onPickSeries={() => setView('seriesPicker')} />
                {item && (
                    <ListGroup>
                        <ListRow
                            title={t('merge.action')}
                            leading={<IconTile icon="git-merge" color="tilePurple" />}
                            onPress={() => setView('mergePicker')}
                        />
                        <DeleteRow kind="item" entry={item} writer={writer} />
                    </ListGroup>
                )}
            </FormScrollView>
        </FormScreen>
    );
}
