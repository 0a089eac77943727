import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { showToast } from '@/components/toast';
import type { editOwnership } from '@/features/ownership';

export type ImportResult = ReturnType<typeof editOwnership>;

type DoneStepProps = { result: ImportResult; onUndone: () => void };

export function DoneStep({ result, onUndone }: DoneStepProps): ReactElement {
    const { t } = useTranslation(['spreadsheet', 'common']);
    const navigation = useNavigation();

    function undoImport(): void {
        result.undo();
        showToast(t('done.undone'), { icon: 'arrow-undo' });
        onUndone();
    }

    return (
        <EmptyState
            title={t('done.heading', { count: result.changedCount })}
            message={t('done.message')}
            action={{
                label: t('done.openCollection'),
                onPress: () => navigation.navigate('Home', { screen: 'Collection' }, { pop: true }),
            }}
            secondaryAction={{ label: t('common:undo'), onPress: undoImport }}
        />
    );
}
