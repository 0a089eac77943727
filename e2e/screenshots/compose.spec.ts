import type { Route } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    addPhotos,
    captureScreen,
    denyPermission,
    openApp,
    openComposer,
    pressButton,
    routeApi,
    setOffline,
    signInAs,
    test,
} from '../support';

test('compose', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await openComposer(page);
    await captureScreen(page, 'compose/empty');
    await pressButton(page, 'Publish');
    await denyPermission(page, 'camera');
    await pressButton(page, 'Camera');
    await captureScreen(page, 'compose/permission');
    await pressButton(page, 'Cancel');

    await addPhotos(page, ['garden-pair', 'window-toadstool', 'evening-crescent-moon']);
    await page
        .getByRole('textbox', { name: 'Caption' })
        .fill('The garden corner is coming along. Still looking for Honey Bee!');
    await page.getByRole('button', { name: 'Tag figures' }).click();
    await captureScreen(page, 'compose/tags-recent');
    await page.getByRole('searchbox').fill('zzz');
    await captureScreen(page, 'compose/tags-no-match');
    await page.getByRole('searchbox').fill('hidden garden');
    for (const name of ['Sunflower', 'Bluebell', 'Toadstool'])
        await page.getByRole('checkbox', { name }).click();
    await captureScreen(page, 'compose/tags');
    await pressButton(page, 'Done');
    await captureScreen(page, 'compose/filled');

    await setOffline(page, true);
    await captureScreen(page, 'compose/offline');
    await setOffline(page, false);
    await pressButton(page, 'Close');
    await captureScreen(page, 'compose/close');
    await pressButton(page, 'Keep draft');
    await captureScreen(page, 'compose/draft-bar');

    // The first photo is uploaded, and the second one stalls.
    const uploads: Route[] = [];
    await routeApi(page, '/media', (route) => uploads.push(route) === 1 && route.continue());
    await page.getByRole('button', { name: 'Unfinished post' }).click();
    await pressButton(page, 'Publish');
    await page.getByText('Uploading… 33%').waitFor();
    await captureScreen(page, 'compose/uploading');
    await pressButton(page, 'Post');
    await captureScreen(page, 'compose/busy');
    await pressButton(page, 'Close');
    await uploads[1]?.fulfill({ status: 503 });
    await captureScreen(page, 'compose/failed');
});
