import type { Item } from '@boxling/contract';
import { useMemo, useState } from 'react';
import { getCatalogue } from '@/features/catalogue';
import { getOwnership, useOwnershipRecords } from '@/features/ownership';
import type { Spreadsheet } from '../rules/columns';
import { buildImportPlan, type Choices, type ImportPlan } from '../rules/import-plan';
import { matchRows } from '../rules/match-rows';

type ImportPlanState = {
    plan: ImportPlan;
    choices: Choices;
    /** A null `item` leaves the row out. */
    chooseItem: (lineNumber: number, item: Item | null) => void;
};

/** Matches `spreadsheet` once, on mount; the plan follows the user's choices and collection. */
export function useImportPlan(spreadsheet: Spreadsheet): ImportPlanState {
    const [rows] = useState(() => matchRows(spreadsheet, getCatalogue()));
    const [choices, setChoices] = useState<Choices>(new Map());
    const records = useOwnershipRecords();
    const plan = useMemo(
        () =>
            buildImportPlan(rows, choices, (itemId) => records.get(itemId) ?? getOwnership(itemId)),
        [rows, choices, records]
    );

    function chooseItem(lineNumber: number, item: Item | null): void {
        const nextChoices = new Map(choices);
        if (item) nextChoices.set(lineNumber, item);
        else nextChoices.delete(lineNumber);
        setChoices(nextChoices);
    }

    return { plan, choices, chooseItem };
}
