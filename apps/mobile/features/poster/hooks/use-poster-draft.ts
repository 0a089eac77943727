import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/features/auth';
import { type ItemDetails, useSeriesProgress } from '@/features/catalogue';
import {
    getDuplicateCount,
    type OwnershipRecords,
    useOwnershipRecords,
} from '@/features/ownership';
import { createPosterContent, type PosterContent } from '../rules/content';
import { createDraft } from '../rules/draft';
import { shortenTitle } from '../rules/fit-text';
import { createDefaultTitle } from '../rules/labels';
import { orderPieces, type PosterPiece, selectPieces } from '../rules/pieces';
import type { PosterDraft, PosterKind, SavedPoster } from '../rules/poster';

/** What a builder starts from. */
export type PosterInput = { kind: PosterKind; details: ItemDetails[]; savedPoster?: SavedPoster };

export type PosterDraftState = {
    draft: PosterDraft;
    updateDraft: (changes: Partial<PosterDraft>) => void;
    /** True once the title or the pieces change; the other choices take one tap to redo. */
    hasUnsavedChanges: boolean;
    markSaved: () => void;
    /** The pieces that the builder was opened with, removed ones included. */
    initialPieces: PosterPiece[];
    pieces: PosterPiece[];
    content: PosterContent;
    /** Used while the title field is blank. */
    defaultTitle: string;
    displayedTitle: string;
};

function createPiece(details: ItemDetails, records: OwnershipRecords): PosterPiece {
    const record = records.get(details.item.id);
    return {
        ...details,
        isOwned: record?.status === 'owned',
        isWanted: record?.status === 'wanted',
        spareCount: record ? getDuplicateCount(record) : 0,
    };
}

export function usePosterDraft({ kind, details, savedPoster }: PosterInput): PosterDraftState {
    const { t } = useTranslation('poster');
    const records = useOwnershipRecords();
    const initialPieces = useMemo(
        () =>
            orderPieces(
                kind,
                details.map((entry) => createPiece(entry, records))
            ),
        [kind, details, records]
    );
    // Only edits are state, so the rest of the draft follows a catalogue or collection download.
    const [edits, setEdits] = useState<Partial<PosterDraft>>({});
    const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
    const initialDraft = useMemo(
        () => createDraft(kind, initialPieces, t),
        [kind, initialPieces, t]
    );
    const draft = { ...(savedPoster ?? initialDraft), itemIds: initialDraft.itemIds, ...edits };

    const { itemIds, layout, size, background } = draft;
    const pieces = useMemo(
        () => selectPieces({ kind, itemIds }, initialPieces),
        [kind, itemIds, initialPieces]
    );
    // Read once, so that the poster keeps the handle when the session expires.
    const [userHandle] = useState(useCurrentUser()?.handle ?? null);
    const seriesProgress = useSeriesProgress(details[0]?.series.id ?? '');
    const handle = draft.showHandle ? userHandle : null;
    const progress = draft.showProgress ? seriesProgress : null;
    const content = useMemo(
        () => createPosterContent({ kind, layout, size, background, pieces, handle, progress }, t),
        [kind, layout, size, background, pieces, handle, progress, t]
    );

    function updateDraft(changes: Partial<PosterDraft>): void {
        setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
        if ('title' in changes || 'itemIds' in changes) setHasUnsavedChanges(true);
    }

    const defaultTitle = createDefaultTitle(kind, pieces, t);
    return {
        draft,
        updateDraft,
        hasUnsavedChanges,
        markSaved: () => setHasUnsavedChanges(false),
        initialPieces,
        pieces,
        content,
        defaultTitle,
        displayedTitle: shortenTitle(draft.title) || defaultTitle,
    };
}
