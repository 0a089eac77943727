import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';

type ChipProps = Omit<ButtonProps, 'variant' | 'size'> & { isSelected: boolean };

/** A filter. Pass `role="radio"` when the chips of a row exclude each other. */
export function Chip({ isSelected, role = 'checkbox', ...props }: ChipProps): ReactElement {
    return (
        <Button
            role={role}
            aria-checked={isSelected}
            size="small"
            variant={isSelected ? 'primary' : 'card'}
            {...props}
        />
    );
}
