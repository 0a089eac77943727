import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from './list-cell';

type ListProps<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

/** The app's virtualised list: a FlashList from which rows can be removed at any time. */
export function List<Row>(props: ListProps<Row>): ReactElement {
    return <FlashList CellRendererComponent={ListCell} {...props} />;
}
