import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createTrackedSeriesSelector } from '@/features/catalogue/rules/tracked-series';
import { useSelection } from '@/lib/use-selection';
import { renderScreen } from '@/test';
import { createCatalogue, createRecords, createSeriesFixture } from '@/test/catalogue-fixtures';
import { CollectionList } from '../components/collection-list';
import { type CollectionRow, SERIES_PAGE_SIZE } from '../rules/rows';

const FIXTURES = Array.from({ length: SERIES_PAGE_SIZE + 1 }, (_, index) =>
    createSeriesFixture(index + 1, [{}])
);
const TRACKED_SERIES = createTrackedSeriesSelector()(
    createCatalogue(FIXTURES),
    createRecords(FIXTURES.flatMap(({ items }) => items.map(({ id }) => id)))
);

function OwnedList() {
    return (
        <CollectionList
            trackedSeries={TRACKED_SERIES}
            view="owned"
            selection={useSelection()}
            header={<View />}
            emptyState={<View />}
        />
    );
}

function getListProps() {
    return screen.UNSAFE_getByType(FlashList).props;
}

function countSeriesCards() {
    return getListProps().data.filter(({ type }: CollectionRow) => type === 'header').length;
}

test('a long collection starts with one page of series', async () => {
    await renderScreen(OwnedList);

    expect(countSeriesCards()).toBe(SERIES_PAGE_SIZE);
});

test('scrolling to the end adds the remaining series', async () => {
    await renderScreen(OwnedList);

    await act(async () => getListProps().onEndReached());

    expect(countSeriesCards()).toBe(FIXTURES.length);
});
