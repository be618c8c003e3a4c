// Redraws the pictures in assets/ from the track's lines: npx tsx dev/brand/draw.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { trackLine } from '@/components/art/drawings';
import { brand } from '@/theme/colours';

import { findChromium } from '../process/prerequisites';

type Picture = {
  pixels: number;
  /** The mark's height as a share of the picture's. */
  share: number;
  ink: string;
  ground?: string;
  rounded?: boolean;
};

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.62, ink: brand.lime, ground: brand.navy },
  // Launchers may crop this one to a circle 61% as wide.
  'adaptive-icon': { pixels: 1024, share: 0.42, ink: brand.lime },
  'splash-icon': { pixels: 1024, share: 0.62, ink: brand.lime },
  'notification-icon': { pixels: 96, share: 0.84, ink: brand.white },
  favicon: { pixels: 64, share: 0.72, ink: brand.lime, ground: brand.navy, rounded: true },
};

const [INNER, MIDDLE, OUTER] = [40, 72, 104];
const STRAIGHT = 132;
const STROKE = 15;
const FINISH_LINE = 52;

/** A track's bend stood on end, with its finish line as the bar of an A. */
function markup({ pixels, share, ink, ground = 'none', rounded }: Picture): string {
  const side = (OUTER + STRAIGHT + STROKE) / share;
  const lanes = [INNER, MIDDLE, OUTER].map((radius) => trackLine(radius, STRAIGHT)).join('');
  return `<body style="margin: 0">
    <svg width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <rect width="100%" height="100%" rx="${rounded ? '22%' : 0}" fill="${ground}" />
      <path d="${lanes}M${FINISH_LINE} ${-INNER}V${INNER}"
        transform="translate(${side / 2} ${(side + OUTER - STRAIGHT) / 2}) rotate(90)"
        fill="none" stroke="${ink}" stroke-width="${STROKE}" stroke-linecap="round" />
    </svg>
  </body>`;
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    for (const [name, picture] of Object.entries(pictures)) {
      await page.setContent(markup(picture));
      const file = path.join(__dirname, '../../assets', `${name}.png`);
      await page.locator('svg').screenshot({ path: file, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void drawAll();
