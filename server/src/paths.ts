import { fileURLToPath } from 'node:url';

// Holds in the checkout (server/src) and in the package (server/dist), which are equally deep.
const inProject = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inProject('server/migrations');
export const BUILT_WEB_DIR = inProject('mobile/dist/web');
