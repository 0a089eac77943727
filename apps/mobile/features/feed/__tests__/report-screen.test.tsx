import { fireEventAsync, screen } from '@testing-library/react-native';
import { fakeApi, holdResponse, pressButton, renderScreen, replyWithError } from '@/test';
import { ReportScreen } from '../screens/report-screen';
import { POST } from './fixtures';

async function sendSpamReport() {
    const { navigation } = await renderScreen(ReportScreen, {
        params: { targetType: 'post', targetId: POST.id },
        routeNames: ['Guidelines'],
    });
    await fireEventAsync.press(screen.getByRole('radio', { name: /Spam/ }));
    await pressButton('Send report');
    return navigation;
}

test('a report refused by an expired session leads to sign-in when sent again', async () => {
    fakeApi.onPost('/reports').reply(replyWithError('unauthenticated'));
    const navigation = await sendSpamReport();
    await screen.findByText(/^Your session has ended/);

    await pressButton('Send report');

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});

test('a sent report closes its form, not the guidelines that opened meanwhile', async () => {
    const sendResponse = holdResponse(fakeApi.onPost('/reports'));
    const navigation = await sendSpamReport();
    await pressButton('Community guidelines');

    await sendResponse(201);

    await screen.findByText(/^Report sent/);
    expect(navigation.getRootState().routes).toMatchObject([
        { name: 'Home' },
        { name: 'Guidelines' },
    ]);
});
