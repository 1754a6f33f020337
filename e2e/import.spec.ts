import { zipSync } from 'fflate';
import { writeFit } from '../dev/samples/writeFit';
import { GARMIN_CSV } from '../test/files';
import { csvFile, expect, historyFile, SAMPLE_CSV, SAMPLE_FIT, test } from './support/fixtures';

const OWN = 'date,lap,stroke,lengths,time_sec';
const RUN = writeFit([{ kind: 'session', fields: { sport: 1 } }]);

test.beforeEach(({ swimmer }) => swimmer.onboard());

test('a false turn is fixed in the preview, put back in the detail, and then dismissed', async ({
    swimmer,
}) => {
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.tap('Join them');
    await expect(swimmer.tile('Distance')).toContainText('2,000 m');
    await swimmer.save();

    await swimmer.tap(/^Back to as recorded/);
    await expect(swimmer.tile('Distance')).toContainText('2,025 m');
    await swimmer.tap('They’re right');
    await expect(swimmer.text('Check this swim')).toHaveCount(0);
    await expect(swimmer.tile('Distance')).toContainText('2,025 m');
});

test('lengths, strokes and the pool can be corrected by hand', async ({ swimmer }) => {
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.save();
    await swimmer.tap(/^Lap 1,/, /^Length 10 /, 'Join with next');
    await expect(swimmer.tile('Distance')).toContainText('2,000 m');
    await swimmer.tap(/^Length 1 /, 'Split in two', 'Undo');
    await expect(swimmer.tile('Distance')).toContainText('2,000 m');
    await swimmer.tap(/^Length 16 /, 'Delete length', 'Correct this lap');
    await swimmer.choose('Back');
    await swimmer.tap('Apply', /^Lap 1, 375 back/);

    await swimmer.tap(/^Change the pool/);
    await swimmer.choose(/^25 yd/);
    await expect(swimmer.tile('Distance')).toContainText('1,975 yd');
});

test('the preview asks for the date and the pool that Garmin’s CSV lacks', async ({ swimmer }) => {
    await swimmer.preview(csvFile(GARMIN_CSV));
    await swimmer.tap(/^25 m pool/);
    await swimmer.choose(/^25 yd/);
    await swimmer.tap('Choose the date');
    await swimmer.field('Date and time').fill('2026-03-14T07:30');
    await swimmer.tap('Done');
    await swimmer.save();
    await expect(swimmer.text('Sat 14 Mar 2026, 07:30')).toBeVisible();
    await expect(swimmer.tile('Distance')).toContainText('1,250 yd');
});

test('the preview asks for the order of day and month, and lets the strokes column be switched', async ({
    swimmer,
}) => {
    await swimmer.preview(csvFile('date,lap,stroke,lengths,time_sec,strokes', '03/04/2026,1,free,2,50,18'));
    await swimmer.choose('Day first');
    await swimmer.tap(/^9 strokes per length/);
    await expect(swimmer.choice('Both arms')).toBeChecked();
    await swimmer.choose('Per length');
    await swimmer.tap('Done');
    await swimmer.save();
    await expect(swimmer.text(/^Fri 3 Apr 2026$/)).toBeVisible();
    await expect(swimmer.tile('Stroke count')).toContainText('18');
});

test('many files get one preview, and a bad one stops no other', async ({ swimmer }) => {
    const cutOff = { name: 'cut.fit', content: SAMPLE_FIT.content.subarray(0, 900) };
    await swimmer.preview(SAMPLE_FIT, cutOff, SAMPLE_CSV, { ...SAMPLE_FIT, name: 'copy.fit' });
    await expect(swimmer.text('This FIT file is cut off')).toBeVisible();
    await expect(swimmer.button('Save 2 workouts')).toBeVisible();
    await swimmer.tap(/^Possible duplicate/);
    await swimmer.choose('Keep both');
    await swimmer.tap('Save 3 workouts');
    await expect(swimmer.workoutRows()).toHaveCount(3);
});

test('a ZIP shows its swims, with its runs and other files in one line', async ({ swimmer }) => {
    const runs = zipSync({ ...new Array(300).fill(RUN), swim: SAMPLE_FIT.content });
    const content = zipSync({
        'part.zip': runs,
        'laps.csv': SAMPLE_CSV.content,
        'me.json': Buffer.from('{}'),
    });
    await swimmer.preview({ name: 'export.zip', content });
    await expect(
        swimmer.text('Passed over 300 activities that are no pool swims, and 1 other file.'),
    ).toBeVisible();
    await expect(swimmer.button(/2,025 m.*Check/)).toBeInViewport();
    await swimmer.tap('Save 2 workouts');
    await expect(swimmer.workoutRows()).toHaveCount(2);
});

test('a file with an open question holds Save back, and its answer undoes nothing', async ({ swimmer }) => {
    await swimmer.preview(SAMPLE_FIT, csvFile(OWN, '03/04/2026,1,free,4,200', '05/04/2026,1,free,8,400'));
    await expect(swimmer.button('1 file needs an answer')).toBeVisible();
    await swimmer.choose('Day first');
    await swimmer.tap(/^25 m pool\?/);
    await swimmer.choose(/^50 m/);
    await swimmer.tap(/^Sun 5 Apr.* 400 m/, 'Leave this swim out');
    await swimmer.choose('Month first');
    await expect(swimmer.button(/^Wed 4 Mar.* 200 m/)).toBeVisible();
    await expect(swimmer.button(/^Mon 4 May.*Left out/)).toBeVisible();
    await expect(swimmer.button('Save 2 workouts')).toBeVisible();
});

test('a file’s unit is answered once for all its swims', async ({ swimmer }) => {
    await swimmer.preview(
        csvFile(`${OWN},pool_length`, '2026-03-14,1,free,4,100,25', '2026-03-16,1,free,8,200,25'),
    );
    await swimmer.choose('Yards');
    await expect(swimmer.text('2 swims, 300 yd')).toBeVisible();
});

test('duplicates are skipped, kept or replaced swim by swim', async ({ swimmer }) => {
    const swimsIn = (seconds) =>
        csvFile(OWN, ...[14, 16, 18].map((day) => `2026-03-${day} 07:30,1,free,40,${seconds}`));
    await swimmer.preview(swimsIn(1200));
    await swimmer.tap('Save 3 workouts');
    await swimmer.openTab('Home');
    await swimmer.preview(swimsIn(1140));
    for (const [day, choice] of [
        [14, 'Replace'],
        [16, 'Keep both'],
    ]) {
        await swimmer.tap(new RegExp(`^Possible duplicate, \\w+ ${day} Mar`));
        await swimmer.choose(choice);
    }
    await swimmer.tap('Save 2 workouts');
    await expect(swimmer.workoutRows()).toHaveCount(4);
    await expect(swimmer.workoutRows().filter({ hasText: /19(:00|\smin)/ })).toHaveCount(2);
});

test('a row is marked for a doubt that only the other swims of its import raise, and shows it when opened', async ({
    swimmer,
}) => {
    const rows = Array.from({ length: 26 }, (_, day) => `2026-03-${day + 1},1,free,4,${day < 25 ? 110 : 85}`);
    await swimmer.preview(csvFile(OWN, ...rows));
    await swimmer.tap(/Check/);
    await expect(swimmer.text('Check this swim')).toBeVisible();
});

test('a bad row stops its file, until the swimmer goes on without it', async ({ swimmer }) => {
    await swimmer.preview(csvFile(OWN, '2026-03-14,1,free,4,100', '2026-03-14,2,free,4,fast'));
    await expect(swimmer.text('Row 3: time_sec is "fast".')).toBeVisible();
    await swimmer.tap('Go on without 1 bad row');
    await expect(swimmer.button(/^1 row left out/)).toBeVisible();
    await expect(swimmer.tile('Distance')).toContainText('100 m');
});

test('a swim can be left out of a long import, and the list keeps its place', async ({ swimmer }) => {
    await swimmer.preview(historyFile(15));
    const rows = swimmer.button(/ laps/);
    await rows.nth(14).click();
    await swimmer.tap('Leave this swim out');
    await expect(swimmer.text('Left out')).toBeInViewport();
    await expect(rows.first()).not.toBeInViewport();
    await swimmer.tap('Save 14 workouts');
    await expect(swimmer.text('14 workouts imported')).toBeVisible();
});

test('Back from one swim of many returns to the list, and Back from that asks first', async ({ swimmer }) => {
    await swimmer.preview(SAMPLE_FIT, SAMPLE_CSV);
    await swimmer.tap(/2,025 m/, 'Join them');
    await expect(swimmer.button('Join them')).toBeHidden();
    await swimmer.tap('Back');
    await expect(swimmer.button(/2,000 m/)).toBeVisible();
    await expect(swimmer.button('Save 2 workouts')).toBeVisible();
    await swimmer.tap('Back', 'Keep going');
    await expect(swimmer.button(/2,000 m/)).toBeVisible();
    await swimmer.tap('Back', 'Discard');
    await expect(swimmer.button('Choose files')).toBeVisible();
});

test('a long import shows its progress, and cancelling it keeps nothing', async ({ swimmer, page }) => {
    await swimmer.preview(historyFile(4000));
    await swimmer.tap('Save 4,000 workouts');
    await expect(page.getByRole('progressbar', { name: 'Saving and scoring' })).toBeVisible();
    await swimmer.tap('Cancel', 'Back', 'Discard', 'Back');
    await expect(swimmer.text('No workouts yet')).toBeVisible();
});

test('importing and browsing request nothing but the app’s own files', async ({ swimmer, page, context }) => {
    const requests = [];
    context.on('request', (request) => requests.push(`${request.method()} ${new URL(request.url()).origin}`));
    await page.reload();
    await swimmer.preview(SAMPLE_FIT);
    await swimmer.save();
    await swimmer.tap('Plan this workout', 'Save workout');
    for (const tab of ['Workouts', 'Progress', 'Settings']) await swimmer.openTab(tab);
    await swimmer.tap(/^Strava/);
    await expect(swimmer.text('Strava needs the phone app')).toBeVisible();
    expect(new Set(requests)).toEqual(new Set([`GET ${process.env.APP_URL}`]));
});
