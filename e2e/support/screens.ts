/** A walk through every screen and sheet, starting from Home with the sample season loaded. */
import type { PickedFile, Swimmer } from './swimmer';

const DIARY = {
    name: 'schwimmen.csv',
    content: 'Tag;Strecke;Dauer;Notiz\n14.03.2026;1500;40;volle Bahn\n16.03.2026;2000;52;\nSumme;3500;92;',
};

export async function walkEveryScreen(
    swimmer: Swimmer,
    files: PickedFile[],
    visit: (name: string) => Promise<void>,
): Promise<void> {
    const after = async (name: string, ...taps: (string | RegExp)[]) => {
        await swimmer.tap(...taps);
        await swimmer.settle();
        await visit(name);
    };
    const tab = async (name: string) => {
        await swimmer.openTab(name);
        await after(name.toLowerCase());
    };

    await tab('Home');
    await after('goal', /^Weekly goal/);
    await after('workout', 'Back', /^Last swim/);
    await after('term', 'About SWOLF');
    await after('block', 'Close', /^Main set: /);
    await after('set history', 'Close', /^Swum \d+ times/);
    await after('note', 'Back', /Led the lane/);
    await after('lengths', 'Close', /^Lap 6,/);
    await after('length', /^Length 2 /);
    await after('lap', 'Close', 'Correct this lap');
    await after('planner', 'Close', 'Plan this workout');
    await after('insights', 'Save workout');
    await after('poolside', 'Swim it now', 'Set done', 'Set done');
    await swimmer.tap('Back');
    await tab('Workouts');
    await after('months', 'Go to a month');
    await swimmer.tap('Close');
    await tab('Progress');
    await after('record', /^100 m /);
    await swimmer.tap('Back');
    await tab('Settings');
    await after('pool', /^Usual pool/);
    await after('pace', 'Close', /^Reference pace/);
    await after('backup', 'Back', /^Back ?up/);
    await after('strava', 'Back', /^Strava/);
    await after('glossary', 'Back', 'Glossary');
    await after('privacy', 'Back', /^Privacy/);
    await after('delete', 'Back', 'Delete all data');
    await swimmer.backToTab('Home');
    await swimmer.tap('Log manually');
    await swimmer.keyRows(['1', '16', '730', '18', '20'], ['8', '4', '140']);
    await after('log');
    await swimmer.choose('Just the total');
    await after('total');
    await after('date', /^Date: /);
    await after('import', 'Close', 'Back', 'Import');
    await swimmer.pickFiles(...files.slice(0, 1));
    await swimmer.button('Save workout').waitFor();
    await after('preview');
    await swimmer.tap('Back');
    await swimmer.pickFiles(DIARY);
    await swimmer.button('Continue').waitFor();
    await after('columns');
    await swimmer.tap('Back');
    await swimmer.pickFiles(...files, ...files, { name: 'notes.txt', content: 'Goggles, towel' });
    await swimmer.button(/^Save \d/).waitFor();
    await after('batch');
    await swimmer
        .button(/2,025 m/)
        .first()
        .click();
    await after('batch swim');
}
