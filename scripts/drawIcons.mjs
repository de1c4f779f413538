// Renders the launcher, notification, splash and web icons from one SVG mark. The PNG files are committed.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from './web/chromium.mjs';

const { brand: GREEN, onBrand: GOLD } = createRequire(import.meta.url)('../constants/palettes.json').light;
/** Android tints monochrome and notification icons, and reads only their alpha channel. */
const SILHOUETTE = '#FFFFFF';
const RAY_ANGLES = [-68, -34, 0, 34, 68];

/** `markRatio` is the mark's diameter as a fraction of `size`. Without `background` the image is transparent. */
const ICONS = {
  'assets/images/icon.png': { size: 1024, markRatio: 0.8, background: GREEN },
  // An adaptive icon's safe zone is a circle of 66 dp in 108 dp.
  'assets/images/adaptive-icon.png': { size: 432, markRatio: 0.56 },
  'assets/images/monochrome-icon.png': { size: 432, markRatio: 0.5, color: SILHOUETTE },
  'assets/images/notification-icon.png': { size: 96, markRatio: 0.96, color: SILHOUETTE, isSimplified: true },
  'assets/images/splash-icon.png': { size: 640, markRatio: 1 },
  'assets/images/favicon.png': { size: 48, markRatio: 0.92, background: GREEN, isSimplified: true },
  'public/icons/icon-192.png': { size: 192, markRatio: 0.8, background: GREEN },
  'public/icons/icon-512.png': { size: 512, markRatio: 0.8, background: GREEN },
  // A maskable icon's safe zone is a circle of 80%.
  'public/icons/maskable-512.png': { size: 512, markRatio: 0.68, background: GREEN },
};

// Mask layers in a 100-unit square centred on the origin: white is painted and black is cut out.
const STAR = [0, 45]
  .map(
    (angle) =>
      `<rect x="-36.5" y="-36.5" width="73" height="73" rx="4" fill="white" transform="rotate(${angle})"/>`,
  )
  .join('');

const LOW_SUN = `
  <circle r="31.5" fill="black"/>
  <path d="M-12.4 7a13 13 0 1 1 24.8 0z" fill="white"/>
  <g stroke="white" stroke-width="2.8" stroke-linecap="round">
    ${RAY_ANGLES.map((angle) => `<path d="M0-18v-6" transform="translate(0 3) rotate(${angle})"/>`).join('')}
    <path d="M-22 11.5h44M-13 17.5h26M-5 23.5h10"/>
  </g>`;

/** Legible at 16 to 24 pixels. */
const SIMPLIFIED_LOW_SUN = `
  <circle r="31.5" fill="black"/>
  <path d="M-15 1a15 15 0 0 1 30 0z" fill="white"/>
  <path d="M-22 9h44M-8 19h16M0-20v-4M-15-14l-3-3M15-14l3-3" stroke="white" stroke-width="5" stroke-linecap="round"/>`;

function createIconPage({ size, markRatio, color = GOLD, background = 'none', isSimplified = false }) {
  return `<!doctype html>
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${2 * Math.round((size * markRatio) / 2)}" viewBox="-50 -50 100 100">
        <mask id="mark">${STAR}${isSimplified ? SIMPLIFIED_LOW_SUN : LOW_SUN}</mask>
        <rect x="-50" y="-50" width="100" height="100" fill="${color}" mask="url(#mark)"/>
      </svg>
    </body>`;
}

const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage();
  for (const [relativePath, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(createIconPage(icon));
    const path = fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
    await page.screenshot({ path, omitBackground: !icon.background });
  }
} finally {
  await browser.close();
}
