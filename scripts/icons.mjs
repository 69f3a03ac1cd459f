// Draws every icon from assets/icon.svg.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.js';

const { expo } = JSON.parse(await readFile('app.json', 'utf8'));
const svg = await readFile('assets/icon.svg', 'utf8');

const SILHOUETTE =
  '#tiles { mask: url(#cut-out) } #tiles rect { fill: white } #signs { display: none }';
const OPAQUE = `body { background: ${expo.android.adaptiveIcon.backgroundColor} }`;

// `share` is how much of the side the emblem takes, leaving room for Android’s round masks.
const ICONS = [
  { name: 'icon', side: 1024, share: 0.76, css: OPAQUE },
  { name: 'adaptive-icon', side: 1024, share: 0.5 },
  { name: 'monochrome-icon', side: 1024, share: 0.5, css: SILHOUETTE },
  { name: 'notification-icon', side: 96, share: 0.92, css: SILHOUETTE },
  { name: 'splash-icon', side: 1024, share: 0.7 },
  { name: 'favicon', side: 64, share: 1 },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, side, share, css = '' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  const layout = `body { margin: 0; height: 100vh; display: grid; place-items: center } svg { width: ${share * 100}vw }`;
  await page.setContent(`<style>${layout} ${css}</style>${svg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: css !== OPAQUE });
}
await browser.close();
