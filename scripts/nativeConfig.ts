/** Checks the Info.plist and Android manifest that Expo generates from app.json. It needs no SDK, and writes nothing. */
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { BACKUP_EXTENSION } from '../src/services/backup/isBackup';
import { PALETTES } from '../src/theme/colors';
import { ROOT } from './webBuild';

type Resources = AndroidConfig.Resources.ResourceXML;

interface Generated {
    ios: { infoPlist: InfoPlist };
    android: Record<'colors' | 'colorsNight' | 'strings', Resources> & {
        manifest: AndroidConfig.Manifest.AndroidManifest;
    };
}

function generate(): Generated {
    const flags = ['config', '--type', 'introspect', '--json'];
    const json = execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...flags], {
        cwd: ROOT,
        encoding: 'utf8',
    });
    return (JSON.parse(json) as { _internal: { modResults: Generated } })._internal.modResults;
}

const holds = (setting: unknown, ...values: string[]) =>
    values.every((value) => JSON.stringify(setting ?? null).includes(JSON.stringify(value)));

function checkIos({ infoPlist: plist }: Generated['ios']) {
    assert(
        holds(plist.UIApplicationSceneManifest, 'EXExpoAppSceneDelegate'),
        'Without a scene manifest, the app crashes at launch on iOS 27.',
    );
    assert(holds(plist.CFBundleURLTypes, 'lanenote'), 'Strava redirects to the lanenote scheme.');
    assert(
        holds(
            plist.CFBundleDocumentTypes,
            'com.garmin.fit',
            'public.comma-separated-values-text',
            'public.zip-archive',
            'org.gnu.gnu-zip-archive',
            'app.lanenote.backup',
        ),
        'iOS must offer the app for FIT, CSV, ZIP and gzip files, and for backups.',
    );
    assert(
        holds(plist.UTImportedTypeDeclarations, 'com.garmin.fit', 'fit'),
        'iOS has no type of its own for FIT.',
    );
    assert(
        holds(plist.UTExportedTypeDeclarations, 'app.lanenote.backup', BACKUP_EXTENSION.slice(1)),
        'A backup’s type must name its extension.',
    );
    assert.equal(plist.LSSupportsOpeningDocumentsInPlace, false, 'An opened file must arrive as a copy.');
    assert(!plist.UIFileSharingEnabled, 'File sharing would show the database in the Files app.');
    assert.equal(plist.UIUserInterfaceStyle, 'Automatic', 'The app follows the phone’s light or dark.');
    assert.deepEqual(
        Object.keys(plist).filter((key) => key.endsWith('UsageDescription')),
        [],
    );
}

function checkAndroid({ manifest: { manifest }, colors, colorsNight, strings }: Generated['android']) {
    const [application] = manifest.application ?? [];
    const [activity] = application?.activity ?? [];
    const hasFilter = (...values: string[]) =>
        activity?.['intent-filter']?.some((filter) =>
            holds(filter, 'android.intent.action.VIEW', 'android.intent.category.DEFAULT', ...values),
        );
    assert(
        hasFilter('lanenote', 'android.intent.category.BROWSABLE'),
        'Strava redirects to the lanenote scheme.',
    );
    assert(
        !hasFilter('lanenote', 'android:mimeType'),
        'A filter with a type would never match that redirect.',
    );
    assert(
        hasFilter('content', 'application/octet-stream', 'text/csv', 'application/zip', 'application/gzip'),
        'Android must offer the app for FIT, CSV, ZIP and gzip files, and for backups.',
    );
    assert.equal(
        activity?.$['android:launchMode'],
        'singleTask',
        'A file must go to the app that is running.',
    );
    assert.equal(application?.$['android:allowBackup'], 'false', 'Swims stay out of Android’s cloud backup.');

    const permissions = manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');
    assert.deepEqual(
        permissions?.map(({ $ }) => $['android:name']),
        ['android.permission.INTERNET', 'android.permission.VIBRATE'],
    );

    const splashOf = ({ resources }: Resources) =>
        resources.color?.find(({ $ }) => $.name === 'splashscreen_background')?._;
    assert.deepEqual([colors, colorsNight].map(splashOf), [PALETTES.light.page, PALETTES.dark.page]);
    assert(holds(strings, 'automatic'), 'The app follows the phone’s light or dark.');
}

const { ios, android } = generate();
checkIos(ios);
checkAndroid(android);
console.log('The generated iOS and Android configuration is as the app needs it');
