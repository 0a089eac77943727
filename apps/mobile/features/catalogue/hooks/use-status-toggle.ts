import { useRequireSignIn } from '@/features/auth';
import { toggleOwned, toggleWanted, useOwnership } from '@/features/ownership';
import { useServices } from '@/services/context';

export type ToggleStatus = 'owned' | 'wanted';

const TOGGLE_ACTIONS = { owned: toggleOwned, wanted: toggleWanted };

type StatusToggle = { isOn: boolean; toggleStatus: () => void };

export function useStatusToggle(itemId: string, status: ToggleStatus): StatusToggle {
    const { haptics } = useServices();
    const requireSignIn = useRequireSignIn();
    const isOn = useOwnership(itemId).status === status;
    return {
        isOn,
        toggleStatus: () =>
            requireSignIn(() => {
                haptics.playImpact();
                TOGGLE_ACTIONS[status](itemId, !isOn);
            }),
    };
}
