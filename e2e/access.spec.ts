import { AxeBuilder } from '@axe-core/playwright';
import { expect, SAMPLE_CSV, SAMPLE_FIT, test } from './support/fixtures';
import { walkEveryScreen } from './support/screens';

test.use({ viewport: { width: 320, height: 640 } });

async function check(page, screen) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
        .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
        )
        .toEqual([]);

    const misfits = await page.locator('[role=button], [role=radio], [role=tab]').evaluateAll((controls) =>
        controls
            .filter((control) => {
                const { width, height, left, right } = control.getBoundingClientRect();
                return (
                    width > 0 && (Math.min(width, height) < 43.5 || left < -0.5 || right > innerWidth + 0.5)
                );
            })
            .map((control) => control.ariaLabel ?? control.textContent),
    );
    expect.soft(misfits, `${screen}: controls too small or off the screen`).toEqual([]);
}

test('onboarding and the empty tabs are accessible on a small phone', async ({ swimmer, page }) => {
    await swimmer.button('Continue').waitFor();
    await check(page, 'pool');
    await swimmer.tap('Continue');
    await check(page, 'pace');
    await swimmer.tap('Get started');
    for (const tab of ['Home', 'Workouts', 'Progress', 'Insights']) {
        await swimmer.openTab(tab);
        await swimmer.settle();
        await check(page, tab);
    }
});

for (const colorScheme of ['dark', 'light']) {
    test.describe(`with a season of swims, in the ${colorScheme} theme`, () => {
        test.use({ entry: 'season', colorScheme });

        test('every screen is accessible on a small phone', async ({ swimmer, page }) => {
            test.slow();
            await walkEveryScreen(swimmer, [SAMPLE_FIT, SAMPLE_CSV], (screen) => check(page, screen));
        });
    });
}
