import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { useOwnership } from '@/features/ownership';
import type { ColorName } from '@/theme';

type OwnershipBadge = { label: string; icon?: IconName; iconColor?: ColorName };

export function useOwnershipBadge(itemId: string): OwnershipBadge {
    const { t } = useTranslation('identify');
    const { status, quantity } = useOwnership(itemId);
    if (status === 'owned') {
        return {
            label: t('matches.owned', { quantity }),
            icon: 'checkmark-circle',
            iconColor: 'accent',
        };
    }
    if (status === 'wanted')
        return { label: t('matches.wanted'), icon: 'heart', iconColor: 'wishlist' };
    return { label: t('matches.notOwned') };
}
