import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SAMPLE_CATALOGUE_DIRECTORY = path.join(DEV_DIRECTORY, 'sample-catalogue');
export const SCREENSHOTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export function getSamplePhotoPath(name: string): string {
    return path.join(SAMPLE_CATALOGUE_DIRECTORY, 'photos', `${name}.jpg`);
}
