import { countCodePoints } from '@boxling/contract';
import type { ReactElement } from 'react';
import { Text } from './text';

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
    const length = countCodePoints(text);
    return (
        <Text
            variant="footnote"
            color={length > limit ? 'destructive' : 'mutedForeground'}
            isTabular
        >
            {`${length} / ${limit}`}
        </Text>
    );
}
