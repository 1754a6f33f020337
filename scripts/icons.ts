/** Draws the app's icons into assets/. The mark is the T at the end of a lane line, between two ropes. */
import { chromium } from '@playwright/test';
import { PALETTES } from '../src/theme/colors';
import { chromiumPath } from './chromium';

const colors = PALETTES.dark;
const rope = (x: number) =>
    [26, 38, 50, 62, 74].map((y) => `<circle cx="${x}" cy="${y}" r="3.4" opacity="0.55"/>`).join('');

const LANE = `<g fill="${colors.page}">
    <rect x="31" y="21" width="38" height="11" rx="3"/><rect x="44.5" y="24" width="11" height="55" rx="3"/>
    ${rope(19)}${rope(81)}</g>`;

const water = (cornerRadius: number) => `<linearGradient id="water" x2="1" y2="1">
    <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.accentEnd}"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#water)"/>`;

const ICONS = [
    { name: 'icon', size: 1024, drawing: water(0) + LANE },
    { name: 'mark', size: 384, drawing: water(24) + LANE },
    { name: 'favicon', size: 64, drawing: water(24) + LANE },
    // Android may crop an adaptive icon to a circle of its middle two thirds.
    { name: 'adaptive-icon', size: 1024, drawing: `<g transform="translate(18 18) scale(0.64)">${LANE}</g>` },
];

async function main() {
    const browser = await chromium.launch({ executablePath: chromiumPath() });
    for (const { name, size, drawing } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(
            `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
        );
        await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
    await browser.close();
}

void main();
