import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { THEME_COLORS } from '@/theme/colors';

import { getLaunchOptions } from './chromium';

const { light, dark } = THEME_COLORS;

const ICONS = [
  { name: 'icon', size: 1024, markRatio: 0.72, color: light.onAccent, background: light.accent },
  // Android masks an adaptive icon and the splash image to a circle.
  { name: 'adaptive-icon', size: 1024, markRatio: 0.5, color: light.onAccent },
  { name: 'splash-light', size: 512, markRatio: 0.8, color: light.accentInk },
  { name: 'splash-dark', size: 512, markRatio: 0.8, color: dark.accentInk },
  { name: 'notification-icon', size: 96, markRatio: 0.95, color: light.onAccent },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markRatio, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background ?? 'none'}">
        <div style="display:grid;width:${markRatio * size}px;color:${color}">${mark}</div>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void renderIcons();
