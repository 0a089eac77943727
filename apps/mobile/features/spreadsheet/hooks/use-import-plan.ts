import { useMemo, useState } from 'react';
import { getCatalogue } from '@/features/catalogue';
import { getOwnership, useOwnershipRecords } from '@/features/ownership';
import type { Spreadsheet } from '../rules/columns';
import { buildImportPlan, type Choices, type ImportPlan } from '../rules/import-plan';
import { matchRows } from '../rules/match-rows';

/** Matches `spreadsheet` once, on mount; the plan follows the user's choices and collection. */
export function useImportPlan(spreadsheet: Spreadsheet, choices: Choices): ImportPlan {
    const [rows] = useState(() => matchRows(spreadsheet, getCatalogue()));
    const records = useOwnershipRecords();
    return useMemo(
        () =>
            buildImportPlan(rows, choices, (itemId) => records.get(itemId) ?? getOwnership(itemId)),
        [rows, choices, records]
    );
}
