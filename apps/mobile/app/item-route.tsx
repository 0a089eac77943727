import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ItemScreen } from '@/features/catalogue';

export function ItemRoute({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
    const { itemId } = route.params;
    return <ItemScreen itemId={itemId} />;
}
