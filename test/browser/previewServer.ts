import path from 'node:path';
import { createServer, type InlineConfig } from 'vite';

/** The configuration of `npm run dev`, but always on the fake `PlaceService`. */
export const PREVIEW_CONFIG: InlineConfig = {
  configFile: path.join(__dirname, '../../dev/preview/vite.config.mts'),
  define: { 'import.meta.env.BACKEND_URL': '""' },
  logLevel: 'warn',
};

export interface PreviewServer {
  /** The panel's address, with a trailing slash. The app alone is at `app.html`. */
  url: string;
  close: () => Promise<void>;
}

/** Starts the preview on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = await createServer({
    ...PREVIEW_CONFIG,
    // A running `npm run dev` keeps its own cache, and an edit does not reload the page under test.
    cacheDir: path.join(__dirname, '../../node_modules/.cache/vite-test'),
    server: { port: 0, hmr: false },
  });
  await server.listen();
  return { url: getLocalUrl(server), close: () => server.close() };
}

export function getLocalUrl(server: { resolvedUrls: { local: string[] } | null }): string {
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('Vite reported no local URL after listening');
  return url;
}
