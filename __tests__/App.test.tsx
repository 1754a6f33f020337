import { act, fireEvent, screen } from '@testing-library/react-native';
import { addSwims } from '../src/services/database/logChanges';
import {
    goBack,
    installLog,
    isIos,
    launch,
    SAMPLE_FIT,
    sees,
    seesNo,
    tap,
    willPick,
} from '../test/phone/swimmer';
import { system } from '../test/phone/system';
import { NOW } from '../test/sqlite';
import { swimOf, typedLap } from '../test/swims';

test('onboarding, then a watch file, its fix, its score and every tab', async () => {
    launch();
    willPick('sample.fit', SAMPLE_FIT);
    await tap('Continue', 'Get started', 'Import', 'Choose files');
    await sees('2,025 m');
    await tap('Join them', 'Save workout');
    await sees('Briefing');
    await sees('2,000 m');

    await tap('Back', 'Workouts');
    await sees(/^(Tue 15|Wed 16) Dec 2026/);
    await tap('Progress');
    await sees('Personal records');
    await tap('Insights', 'Plan a workout', 'Save workout');
    await sees('Next workout');
    await tap('Settings');
    await sees('Delete all data');
});

test('a swim typed on the pad, and dated with the phone’s own picker, is scored', async () => {
    const picked = new Date(2027, 0, 5, 18, 10);
    await installLog();
    launch();
    await tap('Log manually', '4', 'Next', '4', 'Next', '1', '4', '0', /^Date: /);
    if (isIos) {
        const picker = screen.UNSAFE_getAllByProps({ mode: 'datetime' }).at(-1);
        fireEvent(picker, 'change', { nativeEvent: { timestamp: picked.getTime() } });
    } else {
        await tap('Date');
        system.dateToPick = picked;
        await tap('Date', 'Time');
    }
    await tap('Done', 'Save workout');
    await sees('Tue 5 Jan, 18:10');
    expect(screen.getByLabelText('Swim Score 72')).toBeOnTheScreen();
});

test('a week that turns in the background starts afresh when the app comes back', async () => {
    let now = new Date(2027, 0, 10, 20).getTime();
    await installLog((sql) =>
        addSwims(sql, [swimOf([typedLap(8, 240)], { startAt: Date.UTC(2027, 0, 8, 7) })], NOW),
    );
    launch(() => ({ now: () => now }));
    await sees('Sunday 10 January');
    await sees('1 swim · 4 min');

    await act(async () => system.setAppState('background'));
    now = new Date(2027, 0, 11, 7).getTime();
    await act(async () => system.setAppState('active'));
    await sees('Monday 11 January');
    await seesNo('1 swim · 4 min');
});

test('the phone’s own Back leaves a preview a step at a time, and asks before a fix is lost', async () => {
    await installLog();
    launch();
    willPick('sample.fit', SAMPLE_FIT);
    await tap('Import', 'Choose files', 'Join them');
    await goBack();
    await sees('Discard this import?');

    // An iPhone has no Back in a sheet.
    await (isIos ? tap('Close') : goBack());
    await seesNo('Discard this import?');
    await sees('2,000 m');

    await goBack();
    await tap('Discard');
    await sees('Choose files');
    await goBack();
    await sees('No workouts yet');
});
