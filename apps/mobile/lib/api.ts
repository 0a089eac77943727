import { errorBodySchema } from '@boxling/contract';
import axios, { AxiosError } from 'axios';
import { ApiError } from './api-error';
import { getIsOnline } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;

/** The HTTP client. Every failed request rejects with an `ApiError`. */
export const api = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
    api.defaults.baseURL = apiUrl;
}

type Credentials = { token: string; onRejected: () => void };

let credentials: Credentials | null = null;

/** Sets the bearer token of later requests. `onRejected` is called when it gets a 401. */
export function setApiCredentials(nextCredentials: Credentials | null): void {
    credentials = nextCredentials;
}

export function formatBearerHeader(token: string): string {
    return `Bearer ${token}`;
}

/** React Native on Android reports a timeout as a network error whose text is OkHttp's message. */
function isTimeout({ code, request }: AxiosError): boolean {
    if (code === AxiosError.ERR_NETWORK) return request?.responseText === 'timeout';
    return code === AxiosError.ETIMEDOUT;
}

function convertAxiosError(error: AxiosError): ApiError {
    if (error.code === AxiosError.ERR_CANCELED) return new ApiError('cancelled', error.message);
    if (isTimeout(error)) return new ApiError('timeout', error.message);
    if (!error.response) return new ApiError('offline', error.message);

    const { status, data } = error.response;
    const body = errorBodySchema.safeParse(data);
    return body.success
        ? new ApiError(body.data.code, body.data.message, status)
        : new ApiError('service_unavailable', error.message, status);
}

function reportRejectedToken(error: AxiosError): void {
    if (!credentials || error.response?.status !== 401) return;
    // A late response to a request of an earlier session must not end the current one.
    if (error.config?.headers.Authorization === formatBearerHeader(credentials.token)) {
        credentials.onRejected();
    }
}

api.interceptors.request.use((config) => {
    if (!getIsOnline()) throw new ApiError('offline', `No connection for ${config.url}`);
    if (credentials) config.headers.Authorization ??= formatBearerHeader(credentials.token);
    return config;
});

api.interceptors.response.use(
    (response) => {
        // The API sends only JSON or no body. Text comes from a Wi-Fi network's captive portal.
        if (typeof response.data === 'string' && response.data !== '') {
            throw new ApiError('offline', `The response to ${response.config.url} is not JSON`);
        }
        return response;
    },
    (error: unknown) => {
        if (!axios.isAxiosError(error)) throw error;
        reportRejectedToken(error);
        throw convertAxiosError(error);
    }
);
