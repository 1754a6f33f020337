/** Cuts the Material Community icon font down to the icons that the source names, and writes it into assets/. */
import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const WHOLE_FONT =
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

async function main() {
    const source = ['src/components', 'src/navigation', 'src/screens']
        .flatMap((folder) =>
            readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
        )
        .filter((path) => /\.tsx?$/.test(path))
        .map((path) => readFileSync(path, 'utf8'))
        .join();
    const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
    const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => quoted.has(name)));
    const characters = String.fromCodePoint(...Object.values(glyphs));

    writeFileSync(
        'assets/icon-font.ttf',
        await subsetFont(readFileSync(require.resolve(WHOLE_FONT)), characters),
    );
    writeFileSync('assets/icon-glyphs.json', `${JSON.stringify(glyphs, null, 4)}\n`);
}

void main();
