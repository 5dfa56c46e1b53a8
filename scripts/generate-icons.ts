import { chromium } from "@playwright/test";

import { LOGO_LEAVES, LOGO_LINES, LOGO_STROKE_WIDTH } from "../apps/mobile/src/lib/logo-shape";
import { palettes } from "../apps/mobile/src/theme";
import { installedChromium } from "../test/browser/support/chromium";

interface IconSpec {
  pixels: number;
  /** The share of the side that the logo takes. */
  scale: number;
  ink: string;
  /** Left out, the icon is transparent. */
  ground?: string;
  /** In hundredths of the side. */
  cornerRadius?: number;
}

const { light, dark } = palettes;
const ON_GREEN = { ink: light.panel, ground: light.accent };

// Android's launchers and installed web apps crop their icons, so those have wider margins.
const ICONS: Record<string, IconSpec> = {
  "assets/icon.png": { pixels: 1024, scale: 0.72, ...ON_GREEN },
  "assets/adaptive-icon.png": { pixels: 1024, scale: 0.5, ink: light.panel },
  "assets/monochrome-icon.png": { pixels: 1024, scale: 0.5, ink: "white" },
  "assets/notification-icon.png": { pixels: 96, scale: 0.96, ink: "white" },
  "assets/splash-icon.png": { pixels: 1024, scale: 0.8, ink: light.accent },
  "assets/splash-icon-dark.png": { pixels: 1024, scale: 0.8, ink: dark.accent },
  "assets/favicon.png": { pixels: 96, scale: 0.88, cornerRadius: 22, ...ON_GREEN },
  "public/icon-192.png": { pixels: 192, scale: 0.72, cornerRadius: 22, ...ON_GREEN },
  "public/icon-512.png": { pixels: 512, scale: 0.72, cornerRadius: 22, ...ON_GREEN },
  "public/icon-maskable.png": { pixels: 512, scale: 0.62, ...ON_GREEN },
  "public/apple-touch-icon.png": { pixels: 180, scale: 0.72, ...ON_GREEN },
};

function drawing({ scale, ink, ground = "none", cornerRadius = 0 }: IconSpec): string {
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${ground}" />
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${LOGO_LINES}" fill="none" stroke="${ink}" stroke-width="${LOGO_STROKE_WIDTH}"
        stroke-linecap="round" stroke-linejoin="round" />
      <path d="${LOGO_LEAVES}" fill="${ink}" />
    </g>
  </svg>`;
}

const browser = await chromium.launch(installedChromium());
const page = await browser.newPage();
for (const [file, icon] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
  await page.setContent(drawing(icon));
  await page.screenshot({
    path: `${import.meta.dirname}/../apps/mobile/${file}`,
    omitBackground: true,
  });
}
await browser.close();
