type AddressVariable = 'E2E_APP_URL' | 'E2E_API_URL' | 'E2E_DATABASE_URL';

/** Reads an address that the global setup, or the person running the tests, has set. */
export function getAddress(name: AddressVariable): string {
    const address = process.env[name];
    if (!address) throw new Error(`${name} is not set`);
    return address;
}
