import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/action-sheet';
import { IconTile, ListRow } from '@/components/list-row';
import { deleteEntry } from '../../api';
import type { CatalogueWriter } from '../../hooks/use-catalogue-writer';
import type { Entry, EntryKind } from '../../rules/entries';

type DeleteRowProps = { kind: EntryKind; entry: Entry; writer: CatalogueWriter };

export function DeleteRow({ kind, entry: { id, name }, writer }: DeleteRowProps): ReactElement {
    const { t } = useTranslation(['moderation', 'common']);
    const navigation = useNavigation();

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('deletion.title', { name }),
            message: t(`${kind}.deleteMessage`),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        writer.runWrite({
            sendRequest: () => deleteEntry(kind, id),
            message: ({ archivedItemCount: count }) =>
                count > 0 ? t('deletion.archived', { count }) : t('deletion.done'),
            // The form of a brand or series lies on top of that entry's own screen.
            onSaved: () => navigation.dispatch(StackActions.pop(kind === 'item' ? 1 : 2)),
        });
    }

    return (
        <ListRow
            title={t(`${kind}.delete`)}
            leading={<IconTile icon="trash" color="tileRed" />}
            trailing={null}
            isDestructive
            onPress={confirmDeletion}
        />
    );
}
