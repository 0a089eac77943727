import { startApiServer } from './api-server';
import { startPreviewServer } from './preview-server';

type StopServer = () => Promise<void>;

/**
 * Starts the browser preview and a seeded API, and returns the function that stops them.
 * E2E_APP_URL selects a running Metro instead, and E2E_API_URL with E2E_DATABASE_URL a running
 * dev API.
 */
export default async function startServers(): Promise<StopServer> {
    const startups: Promise<StopServer>[] = [];
    if (!process.env.E2E_APP_URL) startups.push(startPreviewServer());
    if (!process.env.E2E_API_URL) startups.push(startApiServer());
    const results = await Promise.allSettled(startups);

    async function stopServers(): Promise<void> {
        for (const result of results) {
            if (result.status === 'fulfilled') await result.value();
        }
    }

    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
        await stopServers();
        throw failure.reason;
    }
    return stopServers;
}
