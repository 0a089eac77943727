import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ItemScreen } from '@/features/catalogue';
import { ItemPosts } from '@/features/feed';

export function ItemRoute({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
    const { itemId } = route.params;
    return <ItemScreen itemId={itemId} footer={<ItemPosts itemId={itemId} />} />;
}
