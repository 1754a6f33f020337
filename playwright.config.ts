import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/serveBuilds.ts',
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: chromiumPath() },
    },
});
