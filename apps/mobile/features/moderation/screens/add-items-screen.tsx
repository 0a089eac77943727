import type { ItemFields } from '@boxling/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { FormScrollView } from '@/components/form-scroll-view';
import { SERVER_ERROR_TYPE } from '@/components/form-text-field';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { getSeriesItems } from '@/features/catalogue';
import type { LocalImage } from '@/services/types';
import { SCREEN_MARGIN } from '@/theme';
import { appendItems } from '../api';
import { FormScreen } from '../components/forms/form-screen';
import { NewItemCards, OddsFields } from '../components/forms/new-items-fields';
import { useCatalogueWriter } from '../hooks/use-catalogue-writer';
import { useImageUpload } from '../hooks/use-image-upload';
import { findRepeatedNames, newItemsFormSchema } from '../rules/forms';

/** Starts one item for each of the picked `images`. */
export function AddItemsScreen({
    route,
}: StaticScreenProps<{ seriesId: string; images: LocalImage[] }>): ReactElement {
    const { seriesId, images } = route.params;
    const { t } = useTranslation('moderation');
    const getImageUrl = useImageUpload();
    const writer = useCatalogueWriter(true);
    const [progress, setProgress] = useState({ position: 1, total: images.length });
    const { control, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(newItemsFormSchema),
        defaultValues: {
            items: images.map((image) => ({ name: '', isSecret: false, image })),
            regularOdds: '',
            secretOdds: '',
        },
    });

    async function sendItems({
        items,
        regularOdds,
        secretOdds,
    }: z.output<typeof newItemsFormSchema>): Promise<void> {
        const newItems: ItemFields[] = [];
        // One at a time: a decoded camera photo takes tens of megabytes.
        for (const { name, isSecret, image } of items) {
            setProgress({ position: newItems.length + 1, total: items.length });
            const rarityText = isSecret ? secretOdds : regularOdds;
            newItems.push({ name, isSecret, rarityText, imageUrls: [await getImageUrl(image)] });
        }
        await appendItems(seriesId, newItems);
    }

    const submitForm = handleSubmit((values) => {
        const names = values.items.map(({ name }) => name);
        const repeatedIndexes = findRepeatedNames(
            names,
            getSeriesItems(seriesId).map(({ name }) => name)
        );
        for (const index of repeatedIndexes) {
            const error = { type: SERVER_ERROR_TYPE, message: t('item.nameTaken') };
            setError(`items.${index}.name`, error, { shouldFocus: index === repeatedIndexes[0] });
        }
        if (repeatedIndexes.length > 0) return;
        writer.runWrite({
            sendRequest: () => sendItems(values),
            message: t('newItems.added', { count: names.length }),
        });
    });

    return (
        <FormScreen title={t('newItems.title')} isSaving={writer.isPending} onSave={submitForm}>
            {writer.isPending && (
                <Notice
                    icon="cloud-upload-outline"
                    message={t('newItems.uploading', progress)}
                    style={styles.progress}
                />
            )}
            <FormScrollView>
                <Text color="mutedForeground">{t('newItems.hint')}</Text>
                <OddsFields control={control} />
                <NewItemCards
                    control={control}
                    seriesId={seriesId}
                    onFocusName={(index) => setFocus(`items.${index}.name`)}
                />
            </FormScrollView>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    progress: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
});
