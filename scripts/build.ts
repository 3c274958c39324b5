import { buildServerBundle, buildWebApp } from './builds';

await buildServerBundle();
if (process.argv[2] !== 'server') buildWebApp();
