import { type Brand, getCustomSortName, LIMITS } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScrollView } from '@/components/form-scroll-view';
import { FormTextField, SERVER_ERROR_TYPE } from '@/components/form-text-field';
import { ListGroup } from '@/components/list-group';
import { saveBrand } from '../api';
import { DeleteRow } from '../components/forms/delete-row';
import { FormScreen } from '../components/forms/form-screen';
import { ImageField } from '../components/forms/image-field';
import { NameField } from '../components/forms/name-field';
import { useCatalogueWriter } from '../hooks/use-catalogue-writer';
import { useImageUpload } from '../hooks/use-image-upload';
import { brandFormSchema } from '../rules/forms';

/** Creates a brand when the route has none. */
export function EditBrandScreen({ route }: StaticScreenProps<{ brand?: Brand }>): ReactElement {
    const { brand } = route.params;
    const { t } = useTranslation(['moderation', 'common']);
    const navigation = useNavigation();
    const getImageUrl = useImageUpload();
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: zodResolver(brandFormSchema),
        defaultValues: {
            name: brand?.name ?? '',
            sortName: (brand && getCustomSortName(brand)) ?? '',
            logo: brand?.logoUrl ?? null,
        },
    });
    const { field: logoField } = useController({ control, name: 'logo' });
    const writer = useCatalogueWriter(formState.isDirty);

    const submitForm = handleSubmit(({ logo, ...fields }) =>
        writer.runWrite({
            sendRequest: async () =>
                saveBrand(brand, { ...fields, logoUrl: logo && (await getImageUrl(logo)) }),
            message: t('form.saved'),
            onSaved: brand
                ? undefined
                : ({ id }) =>
                      navigation.dispatch(StackActions.replace('ManageBrand', { brandId: id })),
            onNameTaken: () =>
                setError(
                    'name',
                    { type: SERVER_ERROR_TYPE, message: t('brand.nameTaken') },
                    { shouldFocus: true }
                ),
        })
    );

    return (
        <FormScreen
            title={brand ? t('brand.edit') : t('brand.new')}
            isSaving={writer.isPending}
            onSave={submitForm}
        >
            <FormScrollView>
                <ImageField kind="logo" value={logoField.value} onChange={logoField.onChange} />
                <NameField control={control} name="name" label={t('form.name')} />
                <FormTextField
                    control={control}
                    name="sortName"
                    label={t('brand.sortName')}
                    placeholder={t('form.optional')}
                    hint={t('brand.sortNameHint')}
                    invalidMessage={t('common:tooLong', { max: LIMITS.catalogueNameLength })}
                    autoCorrect={false}
                />
                {brand && (
                    <ListGroup>
                        <DeleteRow kind="brand" entry={brand} writer={writer} />
                    </ListGroup>
                )}
            </FormScrollView>
        </FormScreen>
    );
}
