import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/action-sheet';
import { getItemDetails, getSeriesItems } from '@/features/catalogue';
import { mergeItem } from '../../api';
import type { CatalogueWriter } from '../../hooks/use-catalogue-writer';
import type { Entry } from '../../rules/entries';
import { EntryPicker } from './entry-picker';

type MergePickerProps = { item: Item; writer: CatalogueWriter; onClose: () => void };

/** Chooses the item that replaces the duplicate `item`, and merges the two after confirmation. */
export function MergePicker({ item, writer, onClose }: MergePickerProps): ReactElement {
    const { t } = useTranslation('moderation');

    async function confirmMerge(target: Entry): Promise<void> {
        const names = {
            source: item.name,
            target: target.name,
            series: getItemDetails(target.id)?.series.name,
        };
        const isConfirmed = await confirmAction({
            title: t('merge.title', names),
            message: t('merge.message', names),
            confirmLabel: t('merge.confirm'),
            isDestructive: true,
        });
        if (isConfirmed)
            writer.runWrite({
                sendRequest: () => mergeItem(item.id, target.id),
                message: t('merge.done', names),
            });
    }

    return (
        <EntryPicker
            kind="item"
            suggestions={getSeriesItems(item.seriesId)}
            excludedId={item.id}
            onSelect={confirmMerge}
            onClose={onClose}
        />
    );
}
