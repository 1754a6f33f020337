/** Writes the two sample files beside this one. The FIT swim has a false turn in it, to try fixing. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { editLengths } from '../../src/analysis/corrections/lengthEdits';
import { seededRandom } from '../../src/utils/random';
import { generateSwim } from './generateSwims';
import { DESCENDING_ROUNDS, TWO_HUNDREDS } from './sessions';
import { csvOf, fitMessagesOf } from './swimFiles';
import { writeFit } from './writeFit';

const random = seededRandom(8);
const watched = generateSwim(DESCENDING_ROUNDS, Date.UTC(2026, 11, 15, 18, 10), 25, random);
const laps = editLengths(watched.laps, { lap: 0, first: 9, count: 1 }, (length) => [
    { ...length, timeSec: 12, strokeCount: 5 },
    { ...length, timeSec: length.timeSec - 12, strokeCount: 6 },
]);
const typed = generateSwim(TWO_HUNDREDS, new Date(2026, 11, 12, 9, 30).getTime(), 25.4, random);

writeFileSync(join(__dirname, 'sample.fit'), writeFit(fitMessagesOf({ ...watched, laps })));
writeFileSync(join(__dirname, 'sample.csv'), csvOf([typed]));
