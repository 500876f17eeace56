import compression from 'compression';
import express from 'express';
import path from 'node:path';
import { createGeocodeRoute } from './geocode.js';
import { readSightings } from './libraryFiles.js';

/** Ranges count the bytes of the file itself, so a ranged answer is never compressed. */
const compressible = (request, response) =>
  !request.headers.range && compression.filter(request, response);

/** Expo names the files in these folders after their content. */
const HASHED_FOLDERS = ['_expo', 'assets'];
const NO_CACHE = { 'Cache-Control': 'no-cache' };
const REVALIDATE = { cacheControl: false, headers: NO_CACHE };

/** The backend: a library folder, city search and the web build. It keeps no log of requests. */
export function createApp({ libraryDir, webDir }) {
  const app = express();
  app.disable('x-powered-by');
  app.use(compression({ filter: compressible }));
  app.use((request, response, next) => {
    response.set({ 'X-Content-Type-Options': 'nosniff', 'Referrer-Policy': 'no-referrer' });
    next();
  });

  app.get('/catalog.json', (request, response) =>
    response.sendFile('catalog.json', { root: libraryDir, ...REVALIDATE }),
  );
  app.get('/hijri.json', (request, response) =>
    readSightings(libraryDir).then(
      (sightings) => response.set(NO_CACHE).json(sightings),
      // An app keeps its last good copy, where an empty list would replace it.
      (error) => response.status(500).json({ error: error.message }),
    ),
  );
  app.use(
    '/volumes',
    express.static(path.join(libraryDir, 'volumes'), {
      fallthrough: false,
      redirect: false,
      index: false,
    }),
  );
  app.get('/geocode', createGeocodeRoute());

  for (const folder of HASHED_FOLDERS) {
    const options = { fallthrough: false, immutable: true, maxAge: '1y' };
    app.use(`/${folder}`, express.static(path.join(webDir, folder), options));
  }
  app.use(express.static(webDir));
  app.get('/{*screen}', (request, response) =>
    response.sendFile('index.html', { root: webDir, ...REVALIDATE }),
  );

  // Express's own handler would log the failed address and reveal file paths.
  // eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
  app.use((error, request, response, next) => {
    if (response.headersSent) response.destroy();
    else response.set(error.headers ?? {}).sendStatus(error.status ?? 500);
  });
  return app;
}
