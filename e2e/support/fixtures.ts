/** What every browser test starts with: a swimmer on a fresh install of the production build. */
import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { generateSwims } from '../../dev/samples/generateSwims';
import { csvOf } from '../../dev/samples/swimFiles';
import { Swimmer } from './swimmer';

export { expect };

export const test = base.extend({
    /** 'dev' for the entry with the stand-in Strava, and 'season' for its sample season. */
    entry: ['app', { option: true }],
    /** Sets the browser's clock before the app starts. */
    startsAt: [null, { option: true }],
    swimmer: async ({ page, entry, startsAt }, run) => {
        const crashes = [];
        page.on('pageerror', (error) => crashes.push(error.message));
        if (startsAt) await page.clock.install({ time: startsAt });
        const dev = process.env.DEV_URL;
        await page.goto({ app: process.env.APP_URL, dev, season: `${dev}?season` }[entry]);
        await run(new Swimmer(page));
        expect(crashes).toEqual([]);
    },
});

const sample = (name) => ({ name, content: readFileSync(`dev/samples/${name}`) });

/** 2,025 m in 18 laps as recorded, with one false turn. */
export const SAMPLE_FIT = sample('sample.fit');
export const SAMPLE_CSV = sample('sample.csv');

export const csvFile = (...lines) => ({ name: 'swims.csv', content: lines.join('\n') });

export const historyFile = (count) =>
    csvFile(csvOf(generateSwims({ count, days: count * 2, endAt: Date.now() - 86_400_000, seed: 1 })));

export const FOUR_HUNDREDS = ['4', '4', '140', '18'];
