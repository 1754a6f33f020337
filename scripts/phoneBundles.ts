/** Exports the iOS and Android bundles, and checks that they hold the app and none of its development tools. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expoExport, ROOT } from './webBuild';

const FOLDER = join(ROOT, '.build', 'phone');
const TOOLING = /^\/?(dev|test|e2e|scripts)\/|__tests__|fit-file-parser/;

const readJson = <T>(path: string) => JSON.parse(readFileSync(join(FOLDER, path), 'utf8')) as T;

// Hermes' compiler isn't shipped for every processor, and the check needs only the JavaScript.
expoExport(ROOT, [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    FOLDER,
]);

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
    'metadata.json',
);
for (const platform of ['ios', 'android'] as const) {
    const { sources } = readJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
    const strays = sources.filter((source) => TOOLING.test(source));
    if (!sources.some((source) => /^\/?App\.tsx$/.test(source)))
        throw new Error(`The ${platform} bundle's sources don't list the app.`);
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none of them development tools`);
}
