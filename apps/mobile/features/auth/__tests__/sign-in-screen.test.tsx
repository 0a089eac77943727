import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, holdResponse, renderScreen, replyWithError } from '@/test';
import { SignInScreen } from '../screens/sign-in-screen';

async function submitEmail() {
    await renderScreen(SignInScreen, { user: null });
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'jelly@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

afterEach(() => jest.useRealTimers());

test.each([
    ['rate_limited', /Too many tries/],
    ['mail_unavailable', /couldn’t send the e-mail/],
])('the error %s is shown beside the address', async (code, expectedMessage) => {
    fakeApi.onPost('/auth/code').reply(replyWithError(code));
    await submitEmail();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the return key requests no second code while a request is in flight', async () => {
    const sendResponse = holdResponse(fakeApi.onPost('/auth/code'));
    await submitEmail();
    await waitFor(() => expect(fakeApi.history.post).toHaveLength(1));

    fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
    await sendResponse(204);

    await screen.findByText('Check your inbox');
    expect(fakeApi.history.post).toHaveLength(1);
});

test('a new code can be requested when the countdown ends', async () => {
    jest.useFakeTimers();
    fakeApi.onPost('/auth/code').reply(204);
    await submitEmail();
    await screen.findByText('Send a new code in 0:30');

    await act(() => jest.advanceTimersByTimeAsync(30_500));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
