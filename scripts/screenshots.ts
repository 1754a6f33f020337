/** Takes the README's pictures, from the sample season. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { walkEveryScreen } from '../e2e/support/screens';
import { Swimmer } from '../e2e/support/swimmer';
import { chromiumPath } from './chromium';
import { serveBuild } from './webBuild';

const WANTED = {
    dark: ['workout', 'workouts', 'preview', 'progress'],
    light: ['home', 'set history', 'log', 'poolside'],
};

async function main() {
    const server = await serveBuild('dev');
    const browser = await chromium.launch({ executablePath: chromiumPath() });
    const files = ['sample.fit', 'sample.csv'].map((name) => ({
        name,
        content: readFileSync(`dev/samples/${name}`),
    }));
    for (const colorScheme of ['dark', 'light'] as const) {
        const page = await browser.newPage({
            colorScheme,
            viewport: { width: 390, height: 844 },
            deviceScaleFactor: 1.5,
        });
        await page.goto(`${server.url}?season`);
        await walkEveryScreen(new Swimmer(page), files, async (name) => {
            if (WANTED[colorScheme].includes(name))
                await page.screenshot({ path: `docs/screenshots/${name.replace(' ', '-')}.png` });
        });
    }
    await browser.close();
    server.stop();
}

void main();
