import { createRequire } from 'node:module';
import type { Language } from '@boxling/contract';
import type * as englishMessages from '../../apps/mobile/locales/en';

// Playwright compiles the phone app's files to CommonJS.
const require = createRequire(import.meta.url);

export function loadMessages(language: Language): typeof englishMessages {
    return require(`../../apps/mobile/locales/${language}/index.ts`);
}
