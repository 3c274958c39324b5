import { addBrotli, buildServerBundle, buildWebApp } from './builds';

/** `server` leaves out the web app, and `quick` its Brotli copies. */
const extent = process.argv[2];

await buildServerBundle();
if (extent !== 'server') await buildWebApp();
if (!extent) await addBrotli();
