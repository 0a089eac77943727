import { useMemo, useState } from 'react';

export type Selection = {
    /** Null outside multi-select. */
    selectedIds: ReadonlySet<string> | null;
    /** Enters multi-select with exactly `ids` selected. */
    selectIds: (ids: readonly string[]) => void;
    /** Selects or deselects `id`, entering multi-select if needed. */
    toggleId: (id: string) => void;
    endSelection: () => void;
};

/** Multi-select state. The three functions keep their identity between renders. */
export function useSelection(): Selection {
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const actions = useMemo<Omit<Selection, 'selectedIds'>>(
        () => ({
            selectIds: (ids) => setSelectedIds(new Set(ids)),
            toggleId: (id) =>
                setSelectedIds((previousIds) => {
                    const nextIds = new Set(previousIds);
                    if (nextIds.has(id)) nextIds.delete(id);
                    else nextIds.add(id);
                    return nextIds;
                }),
            endSelection: () => setSelectedIds(null),
        }),
        []
    );
    return { selectedIds, ...actions };
}
