import {
    answerSheet,
    createAccount,
    expect,
    getButton,
    getPostCard,
    listAll,
    publishPost,
    test,
} from './support';
import { createModerator, createReportedComment, openConsole } from './support/moderation-pages';

/** Reports a new comment twice, and scrolls the queue, which other tests also fill, to its card. */
async function openNewReport(page) {
    const author = await createAccount();
    const post = await publishPost(author);
    const comment = await createReportedComment(author, post, ['spam', 'spam']);
    await openConsole(page, await createModerator(), 'Reports');
    const card = getPostCard(page, comment.text);
    await page.getByRole('article').first().hover();
    await expect(async () => {
        if (!(await card.isVisible())) await page.mouse.wheel(0, 600);
        await expect(card).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
    return { author, card, commentsUrl: `/posts/${post.id}/comments` };
}

test('a reported comment is removed', async ({ page }) => {
    const { author, card, commentsUrl } = await openNewReport(page);
    await expect(card).toContainText('2 reports');

    await getButton(card, 'Remove').click();
    await answerSheet(page, 'Remove');

    await expect(card).toBeHidden();
    expect(await listAll(author.api, commentsUrl)).toMatchObject([{ deleted: true, text: '' }]);
});

test('dismissing its reports keeps a comment', async ({ page }) => {
    const { author, card, commentsUrl } = await openNewReport(page);

    await getButton(card, 'Dismiss').click();

    await expect(card).toBeHidden();
    expect(await listAll(author.api, commentsUrl)).toMatchObject([{ deleted: false }]);
});

test('a suspended author cannot comment until restored', async ({ page }) => {
    const { author, card, commentsUrl } = await openNewReport(page);
    const sendComment = () => author.api.post(commentsUrl, { text: 'Hello' });

    await getButton(card, `Pause posting for ${author.handle}`).click();
    await answerSheet(page, 'Pause posting');
    await expect(card).toContainText('Posting paused');
    await expect(sendComment()).rejects.toThrow('posting_suspended');

    await page.getByRole('tab', { name: 'Paused' }).click();
    await getButton(page, `Restore posting for ${author.handle}`).click();
    await expect(page.getByText('can post again')).toBeVisible();
    expect((await sendComment()).status).toBe(201);
});
