import { readFileSync } from 'node:fs';
import { copiesOfFiles, launch, ownFiles, sees, tap, willPick } from '../test/phone/swimmer';

test('onboarding, then a watch file, its score and every tab', async () => {
    launch();
    willPick('sample.fit', readFileSync('dev/samples/sample.fit'));
    await tap('Continue', 'Get started', 'Import', 'Choose files', 'Save workout');
    await sees('Briefing');
    expect([copiesOfFiles(), ownFiles()]).toEqual([[], ['sample.fit']]);

    await tap('Back', 'Workouts', 'Progress');
    await sees('Personal records');
    await tap('Insights', 'Plan a workout', 'Save workout');
    await sees('Next workout');
    await tap('Settings');
    await sees('Delete all data');
});
