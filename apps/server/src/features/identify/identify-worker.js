// Entry of the worker threads when the server runs from source: on Node 20 a thread does not
// inherit the TypeScript loader. The build emits vision/tasks.ts under this file's name.
import { register } from 'tsx/esm/api';

register();

export const { runImageEmbedding, runPhotoEmbedding, runComparison } = await import(
    './vision/tasks.ts'
);
