import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StateAction } from '@/components/empty-state';
import { Notice } from '@/components/notice';

type PieceLimitNoticeProps = { pieceCount: number; action: StateAction };

export function PieceLimitNotice({
    pieceCount,
    action,
}: PieceLimitNoticeProps): ReactElement | null {
    const { t } = useTranslation('poster');
    const max = LIMITS.posterPieceCount;
    if (pieceCount <= max) return null;
    return (
        <Notice
            isError
            icon="alert-circle"
            message={t('limit.message', { max, count: pieceCount - max })}
            action={action}
        />
    );
}
