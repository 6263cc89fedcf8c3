// Draws every icon and splash image in assets/ from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { DARK, LIGHT } from '@/theme/palette';

import { launchOptions } from './chromium';

const BARE = '#ground { display: none }';
// Android may crop an adaptive icon to the central circle, 61% of its width.
const ADAPTIVE = `${BARE} #mark { transform: scale(0.7); transform-origin: center }`;

const IMAGES: Record<string, { size: number; css: string }> = {
  icon: { size: 1024, css: '' },
  'adaptive-icon': { size: 1024, css: ADAPTIVE },
  'monochrome-icon': { size: 1024, css: `${ADAPTIVE} svg { color: black }` },
  'splash-light': { size: 1024, css: `${BARE} svg { color: ${LIGHT.accentLine} }` },
  'splash-dark': { size: 1024, css: `${BARE} svg { color: ${DARK.accentLine} }` },
  favicon: { size: 96, css: '#ground { rx: 230px }' },
};

async function drawIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, css }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void drawIcons();
