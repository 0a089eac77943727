import { useIsLargeText } from '@/components/use-is-large-text';

const MAX_SHORT_NAME_LENGTH = 24;

/** True if `name` needs a row to itself at the current text size. */
export function useIsLongName(name: string): boolean {
    return useIsLargeText() || name.length > MAX_SHORT_NAME_LENGTH;
}
