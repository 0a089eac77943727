import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { takeDeferredAction } from '@/features/auth/deferred-action';
import { fakeApi, pressButton, renderScreen, replyWithError, TEST_USER } from '@/test';
import { createBrand, createItem, createSeries } from '@/test/catalogue-fixtures';
import { AddItemsScreen } from '../screens/add-items-screen';
import { ConsoleScreen } from '../screens/console-screen';
import { EditBrandScreen } from '../screens/edit-brand-screen';
import { EditItemScreen } from '../screens/edit-item-screen';
import { EditSeriesScreen } from '../screens/edit-series-screen';

const IMAGES = ['photo.HEIC', 'cut-out.png'].map((name) => ({
    uri: `file:///${name}`,
    width: 900,
    height: 900,
}));

const STORED_URLS = ['https://api.test/front.webp', 'https://api.test/back.webp'];

async function renderNewItems(names) {
    fakeApi.onPost('/media').reply(201, { url: 'https://api.test/image' });
    const rendered = await renderScreen(AddItemsScreen, {
        params: { seriesId: 'se_1', images: IMAGES },
    });
    for (const [index, name] of names.entries()) {
        fireEvent.changeText(screen.getByLabelText(`Name of figure ${index + 1}`), name);
    }
    return rendered;
}

async function renderRenamedItem(name) {
    const item = createItem();
    const rendered = await renderScreen(EditItemScreen, {
        params: { seriesId: item.seriesId, item },
    });
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    return rendered;
}

test('new items get the odds of their kind', async () => {
    fakeApi.onPost('/series/se_1/items').reply(201);
    await renderNewItems(['Octo', 'Glow']);
    fireEvent.changeText(screen.getByLabelText('Regular odds'), '1/12');
    fireEvent.changeText(screen.getByLabelText('Secret odds'), '1/144');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Figure 2 is a secret' }));

    await pressButton('Save');

    await screen.findByText('2 figures added');
    expect(JSON.parse(fakeApi.history.post.at(-1).data).items).toMatchObject([
        { name: 'Octo', isSecret: false, rarityText: '1/12' },
        { name: 'Glow', isSecret: true, rarityText: '1/144' },
    ]);
});

test('a retried save does not upload its images again', async () => {
    fakeApi.onPost('/series/se_1/items').replyOnce(replyWithError('service_unavailable'));
    fakeApi.onPost('/series/se_1/items').reply(201);
    await renderNewItems(['Octo', 'Glow']);
    await pressButton('Save');
    await screen.findByText(/can’t be reached/);

    await pressButton('Save');

    await screen.findByText('2 figures added');
    expect(fakeApi.history.post.filter(({ url }) => url === '/media')).toHaveLength(2);
});

test('new items are saved after signing in again from an expired session', async () => {
    fakeApi.onPost('/series/se_1/items').replyOnce(replyWithError('unauthenticated'));
    fakeApi.onPost('/series/se_1/items').reply(201);
    const { navigation } = await renderNewItems(['Octo', 'Glow']);
    await pressButton('Save');
    await screen.findByText(/^Your session has ended/);

    await pressButton('Save');
    expect(navigation.getCurrentRoute().name).toBe('SignIn');
    await act(async () => {
        navigation.goBack();
        takeDeferredAction()();
    });

    expect(await screen.findByText('2 figures added')).toBeOnTheScreen();
});

test('a repeated name is shown before anything is uploaded', async () => {
    await renderNewItems(['Octo', 'Octo']);

    await pressButton('Save');

    expect(await screen.findByText(/already has a figure with this name/)).toBeOnTheScreen();
    expect(fakeApi.history.post).toEqual([]);
});

test.each([
    ['a brand', EditBrandScreen, { brand: createBrand({ logoUrl: STORED_URLS[0] }) }],
    [
        'a series',
        EditSeriesScreen,
        { brandId: 'br_1', series: createSeries({ releaseYear: 2026 }) },
    ],
    ['an item', EditItemScreen, { seriesId: 'se_1', item: createItem({ imageUrls: STORED_URLS }) }],
])('renaming %s sends no other field', async (_kind, Screen, params) => {
    fakeApi.onPatch().reply(200);
    await renderScreen(Screen, { params });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Octo');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(JSON.parse(fakeApi.history.patch[0].data)).toEqual({ name: 'Octo' });
});

test('an edited image list is sent with the list that it was edited from', async () => {
    fakeApi.onPatch().reply(200);
    await renderScreen(EditItemScreen, {
        params: { seriesId: 'se_1', item: createItem({ imageUrls: STORED_URLS }) },
    });
    await pressButton('Picture 1');
    await pressButton('Remove picture');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(JSON.parse(fakeApi.history.patch[0].data)).toEqual({
        imageUrls: [STORED_URLS[1]],
        previousImageUrls: STORED_URLS,
    });
});

test('a name that the server refuses is shown at its field', async () => {
    fakeApi.onPatch('/items/it_1').reply(replyWithError('name_taken'));
    await renderRenamedItem('Octo');

    await pressButton('Save');

    expect(await screen.findByText(/already has a figure with this name/)).toBeOnTheScreen();
});

test('closing a form with unsaved edits asks first', async () => {
    const { navigation } = await renderRenamedItem('Octo');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('an edit survives a visit to the series picker', async () => {
    await renderRenamedItem('Octo');

    await pressButton(/Series/);
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Octo');
});

test('the report queue is loaded again on return from a post', async () => {
    const listQueueRequests = () => fakeApi.history.get.filter(({ url }) => url === '/reports');
    fakeApi.onGet('/reports').reply(200, { data: [], nextCursor: null });
    const { navigation } = await renderScreen(ConsoleScreen, {
        user: { ...TEST_USER, role: 'moderator' },
        routeNames: ['Post'],
    });
    await userEvent.press(screen.getByRole('tab', { name: 'Reports' }));
    await screen.findByText('All clear');

    await act(async () => navigation.navigate('Post'));
    await act(async () => navigation.goBack());

    await waitFor(() => expect(listQueueRequests()).toHaveLength(2));
});

test('a collector sees no console', async () => {
    await renderScreen(ConsoleScreen);

    expect(screen.getByText('For moderators')).toBeOnTheScreen();
});
