import { once } from 'node:events';
import { createServer } from 'node:http';
import { AxiosError } from 'axios';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { api, setApiCredentials, setApiUrl } from '../api';
import { setIsOnline } from '../connectivity';

const handleRequest = vi.fn();
const server = createServer(handleRequest);

function respondWith(status, body) {
    handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));
}

const UNAUTHENTICATED_BODY = JSON.stringify({ code: 'unauthenticated', message: 'Unknown token' });

beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    setApiUrl(`http://127.0.0.1:${server.address().port}`);
});

afterAll(() => {
    server.close().closeAllConnections();
});

beforeEach(() => {
    handleRequest.mockReset();
    setIsOnline(true);
    setApiCredentials(null);
});

test("an error response rejects with the server's code", async () => {
    respondWith(409, JSON.stringify({ code: 'handle_taken', message: 'Taken' }));
    await expect(api.get('/')).rejects.toMatchObject({ code: 'handle_taken', status: 409 });
});

test("a proxy's error page rejects as service_unavailable", async () => {
    respondWith(502, '<h1>Bad gateway</h1>');
    await expect(api.get('/')).rejects.toMatchObject({ code: 'service_unavailable', status: 502 });
});

test("a captive portal's page rejects as offline", async () => {
    respondWith(200, '<h1>Welcome to the shop Wi-Fi</h1>');
    await expect(api.get('/')).rejects.toMatchObject({ code: 'offline' });
});

test('an unanswered request rejects as timeout', async () => {
    await expect(api.get('/', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a request without a connection rejects as offline', async () => {
    respondWith(200, '{}');
    setIsOnline(false);
    await expect(api.get('/')).rejects.toMatchObject({ code: 'offline' });
});

test('a 401 for the current token is reported', async () => {
    const onRejected = vi.fn();
    respondWith(401, UNAUTHENTICATED_BODY);
    setApiCredentials({ token: 'current', onRejected });
    await expect(api.get('/')).rejects.toThrow();
    expect(onRejected).toHaveBeenCalledOnce();
});

test("a 401 for an earlier session's token is not reported", async () => {
    const onRejected = vi.fn();
    setApiCredentials({ token: 'earlier', onRejected });
    handleRequest.mockImplementation((_request, response) => {
        setApiCredentials({ token: 'current', onRejected });
        response.writeHead(401).end(UNAUTHENTICATED_BODY);
    });
    await expect(api.get('/')).rejects.toThrow();
    expect(onRejected).not.toHaveBeenCalled();
});

test("Android's network error with the text 'timeout' rejects as timeout", async () => {
    const request = { responseText: 'timeout' };
    const rejectRequest = (config) =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request));
    await expect(api.get('/', { adapter: rejectRequest })).rejects.toMatchObject({
        code: 'timeout',
    });
});
