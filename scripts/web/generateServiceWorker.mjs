import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Writes sw.js, which precaches the whole export. A new version takes over once every window of the old one
 * has closed, so a running app never loses the chunks that it has yet to load.
 */
export async function generateServiceWorker(exportDirectory) {
  const { warnings } = await generateSW({
    globDirectory: exportDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is where the export puts the fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8e6,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(exportDirectory, 'sw.js'),
  });
  if (warnings.length > 0)
    throw new Error(`Incomplete precache for ${exportDirectory}: ${warnings.join(' ')}`);
}
