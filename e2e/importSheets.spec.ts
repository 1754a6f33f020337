import { AxeBuilder } from '@axe-core/playwright';
import { csvFile, expect, test } from './support/fixtures';

const DIARY = [
    'Tag;Strecke;Dauer;Notiz;Eintritt',
    '14.03.2026;1500;40;müde;4,50',
    '16.03.2026;2000;52;;4,50',
    '17.03.2026;0;0;;',
    ';3500;92;;9',
];

test.beforeEach(({ swimmer }) => swimmer.onboard());

test('a diary is matched from the guess, accounts for its rows, and needs no matching next time', async ({
    swimmer,
}) => {
    await swimmer.preview(csvFile(...DIARY));
    await expect(
        swimmer.text('This CSV is missing the columns date, lap, stroke, lengths, time_sec.'),
    ).toBeVisible();
    await expect(swimmer.button('Dauer: Time, minutes')).toBeVisible();
    await expect(swimmer.text('2 swims, 3,500 m')).toBeVisible();
    await swimmer.tap(/^2 rows left out/);
    await expect(swimmer.text('It is the total of the 2 rows above it.')).toBeVisible();
    await swimmer.tap('Close', 'Strecke: Distance, m');
    await swimmer.choose('yd');
    await swimmer.tap('Done', 'Continue', 'Save 2 workouts');
    await expect(swimmer.workoutRows()).toHaveText([/2,000\syd/, /1,500\syd/]);

    await swimmer.openTab('Home');
    await swimmer.tap('Import');
    await expect(swimmer.button('How to get a file')).toBeVisible();
    await swimmer.pickFiles(csvFile(DIARY[0], '20.03.2026;1000;25;;'));
    await expect(swimmer.tile('Distance')).toContainText('1,000 yd');
});

test('columns that the app can’t guess are matched by hand, accessibly', async ({ swimmer, page }) => {
    const expectAccessible = async () => {
        await swimmer.settle();
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
    };
    await swimmer.preview(csvFile('Nap,Hossz,Perc', '03/04/2026,62,41'));
    await expect(swimmer.button('Continue')).toBeDisabled();
    await swimmer.tap('Hossz: Leave out');
    await swimmer.choose('Lengths');
    await expectAccessible();
    await swimmer.tap('Done', 'Perc: Leave out');
    await swimmer.choose('Time');
    await expect(swimmer.choice('Minutes')).toBeChecked();
    await swimmer.tap('Done', 'Back', 'Keep going');
    await swimmer.choose('Day first');
    await expectAccessible();
    await swimmer.tap('Continue');
    await swimmer.save();
    await expect(swimmer.text(/^Fri 3 Apr 2026$/)).toBeVisible();
    await expect(swimmer.tile('Distance')).toContainText('1,550 m');
});

test('in an activity list of an unknown language, the swimmer picks the pool swim', async ({ swimmer }) => {
    await swimmer.preview(
        csvFile(
            'Típus,Dátum,Kedvenc,Cím,Táv,Kalória,Idő',
            'Medencés úszás,2026-03-14 07:30:00,false,a,"1,200",300,00:35:10',
            'Futás,2026-03-15 07:30:00,false,b,7.34,300,00:40:00',
        ),
    );
    await swimmer.page.getByRole('checkbox', { name: 'Medencés úszás' }).click();
    await swimmer.tap('Continue');
    await expect(swimmer.tile('Distance')).toContainText('1,200 m');
});
