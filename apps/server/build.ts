import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

/** The contract is TypeScript source, so it is bundled; other packages load from node_modules. */
const externalPackages = Object.keys(packageJson.dependencies).filter(
    (name) => name !== '@boxling/contract'
);

await rm('dist', { recursive: true, force: true });
await build({
    entryPoints: {
        main: 'src/main.ts',
        admin: 'src/admin/main.ts',
        'identify-worker': 'src/features/identify/vision/tasks.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: externalPackages,
    sourcemap: true,
    logLevel: 'info',
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
await cp('src/features/identify/vision/whitening.json', 'dist/whitening.json');
