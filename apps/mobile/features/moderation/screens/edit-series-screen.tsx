import type { Series } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScrollView } from '@/components/form-scroll-view';
import { SERVER_ERROR_TYPE } from '@/components/form-text-field';
import { ListGroup } from '@/components/list-group';
import { getBrands } from '@/features/catalogue';
import { saveSeries } from '../api';
import { EntryPicker } from '../components/catalogue/entry-picker';
import { DeleteRow } from '../components/forms/delete-row';
import { FormScreen } from '../components/forms/form-screen';
import { SeriesFields } from '../components/forms/series-fields';
import { useCatalogueWriter } from '../hooks/use-catalogue-writer';
import { useImageUpload } from '../hooks/use-image-upload';
import { seriesFormSchema } from '../rules/forms';

/** Creates a series when the route has none. */
export function EditSeriesScreen({
    route,
}: StaticScreenProps<{ brandId: string; series?: Series }>): ReactElement {
    const { brandId, series } = route.params;
    const { t } = useTranslation('moderation');
    const navigation = useNavigation();
    const getImageUrl = useImageUpload();
    const [isPickingBrand, setIsPickingBrand] = useState(false);
    const { control, handleSubmit, getValues, setValue, setError, formState } = useForm({
        resolver: zodResolver(seriesFormSchema),
        defaultValues: {
            brandId,
            name: series?.name ?? '',
            releaseYear: String(series?.releaseYear ?? ''),
            cover: series?.coverUrl ?? null,
        },
    });
    const writer = useCatalogueWriter(formState.isDirty);

    const submitForm = handleSubmit(({ cover, ...fields }) =>
        writer.runWrite({
            sendRequest: async () =>
                saveSeries(series, {
                    ...fields,
                    coverUrl: cover && (await getImageUrl(cover)),
                }),
            message: t('form.saved'),
            onSaved: series
                ? undefined
                : ({ id }) =>
                      navigation.dispatch(StackActions.replace('ManageSeries', { seriesId: id })),
            onNameTaken: () =>
                setError(
                    'name',
                    { type: SERVER_ERROR_TYPE, message: t('series.nameTaken') },
                    { shouldFocus: true }
                ),
        })
    );

    if (isPickingBrand) {
        return (
            <EntryPicker
                kind="brand"
                suggestions={getBrands()}
                selectedId={getValues('brandId')}
                onSelect={({ id }) => setValue('brandId', id, { shouldDirty: true })}
                onClose={() => setIsPickingBrand(false)}
            />
        );
    }
    return (
        <FormScreen
            title={series ? t('series.edit') : t('series.new')}
            isSaving={writer.isPending}
            onSave={submitForm}
        >
            <FormScrollView>
                <SeriesFields control={control} onPickBrand={() => setIsPickingBrand(true)} />
                {series && (
                    <ListGroup>
                        <DeleteRow kind="series" entry={series} writer={writer} />
                    </ListGroup>
                )}
            </FormScrollView>
        </FormScreen>
    );
}
