import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { Notice } from '@/components/notice';
import { SelectionMark } from '@/components/selection-mark';
import { Sheet } from '@/components/sheet';
import { ItemRow } from '@/features/catalogue';
import { listCandidates } from '../rules/item-matcher';
import type { ImportRow } from '../rules/match-rows';
import { describeRow } from './preview-rows';

const MAX_LISTED_CANDIDATES = 60;

type ChoiceSheetProps = {
    row: ImportRow;
    chosenItem: Item | undefined;
    isOpen: boolean;
    onChoose: (item: Item | null) => void;
    onClose: () => void;
};

export function ChoiceSheet({
    row,
    chosenItem,
    isOpen,
    onChoose,
    onClose,
}: ChoiceSheetProps): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const candidates = listCandidates(row.match);

    function submitChoice(item: Item | null): void {
        onChoose(item);
        onClose();
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t(candidates.length === 1 ? 'choice.singleTitle' : 'choice.title')}
            message={t('choice.message', { line: row.lineNumber, text: describeRow(t, row) })}
        >
            {candidates.length > MAX_LISTED_CANDIDATES && (
                <Notice
                    icon="information-circle-outline"
                    message={t('choice.truncated', {
                        shown: MAX_LISTED_CANDIDATES,
                        total: candidates.length,
                    })}
                />
            )}
            <ListGroup>
                {candidates.slice(0, MAX_LISTED_CANDIDATES).map((item) => (
                    <ItemRow
                        key={item.id}
                        item={item}
                        role="radio"
                        aria-checked={item === chosenItem}
                        onPress={() => submitChoice(item)}
                        trailing={<SelectionMark isSelected={item === chosenItem} />}
                    />
                ))}
            </ListGroup>
            <Button
                variant="secondary"
                label={t('choice.skip')}
                onPress={() => submitChoice(null)}
            />
        </Sheet>
    );
}
