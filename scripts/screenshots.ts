/** Takes the README's pictures, from the sample season. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { walkEveryScreen } from '../e2e/support/screens';
import { Swimmer } from '../e2e/support/swimmer';
import { chromiumPath } from './chromium';
import { serveBuild } from './webBuild';

const WANTED = ['home', 'workout', 'preview', 'log', 'progress', 'planner'];

async function main() {
    const server = await serveBuild('dev');
    const browser = await chromium.launch({ executablePath: chromiumPath() });
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 });
    await page.goto(`${server.url}?season`);
    const files = ['sample.fit', 'sample.csv'].map((name) => ({
        name,
        content: readFileSync(`dev/samples/${name}`),
    }));
    await walkEveryScreen(new Swimmer(page), files, async (name) => {
        if (WANTED.includes(name)) await page.screenshot({ path: `docs/screenshots/${name}.png` });
    });
    await browser.close();
    server.stop();
}

void main();
