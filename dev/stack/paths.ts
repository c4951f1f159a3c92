import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(rootDirectory, 'server');
export const devDirectory = path.join(rootDirectory, 'dev');
/** Build output. It can be deleted at any time. */
export const cacheDirectory = path.join(devDirectory, '.cache');
/** Files that the browser preview serves beside the bundle. */
export const publicDirectory = path.join(devDirectory, 'public');
export const clipDirectory = path.join(publicDirectory, 'clips');
/** The files, mail and logs of `npm run dev`. They belong to the dev database. */
export const devStateDirectory = path.join(devDirectory, '.data');
