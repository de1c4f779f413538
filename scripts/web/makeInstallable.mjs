import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateServiceWorker } from './generateServiceWorker.mjs';

// Usage: node makeInstallable.mjs <web export directory>
// These tags are not in public/index.html, because the development server has no service worker to register.
const INSTALL_TAGS = `
  <link rel="manifest" href="/manifest.json" />
  <script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));</script>
`;

const [exportDirectory] = process.argv.slice(2);
const pagePath = join(exportDirectory, 'index.html');

writeFileSync(pagePath, readFileSync(pagePath, 'utf8').replace('</head>', `${INSTALL_TAGS}</head>`));
await generateServiceWorker(exportDirectory);
