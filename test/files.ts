/** Reading a test's own text or bytes as a picked file. */
import { distanceOf, movingSecOf } from '../src/analysis/metrics/totals';
import { openFile, readOpened, readSwimFile } from '../src/services/import/readSwimFile';
import { dayOfSwim, formatDayAs, formatTimeOfDay } from '../src/utils/days';
import { formatClock } from '../src/utils/format';
import { day, POOL_25M } from './swims';

export const READ_OPTIONS = { pool: POOL_25M, now: day(400) };

export function fileOf(content, name = 'swim') {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return { name, size: bytes.length, bytes: async () => bytes };
}

export const read = (content, options = {}) => readSwimFile(fileOf(content), { ...READ_OPTIONS, ...options });

export const readOne = async (content, options = {}) => (await read(content, options)).swims[0];

/** A sheet as it reads when the swimmer takes the app's guess at its columns. */
export async function readAsGuessed(lines, { answers = {}, ...options } = {}) {
    const all = { ...READ_OPTIONS, ...options };
    const opened = await openFile(new TextEncoder().encode(lines.join('\n')), all);
    return readOpened(opened, { ...all, answers: { match: opened.sheet.guess, ...answers } });
}

/** "14 Mar 07:30, 1500 m in 40:00 of 45:00". */
export function swimInWords(swim) {
    const start = [formatDayAs(dayOfSwim(swim), 'd MMM'), swim.hasClockTime && formatTimeOfDay(swim)];
    const times = new Set([movingSecOf(swim.laps), swim.durationSec].map(formatClock));
    return `${start.filter(Boolean).join(' ')}, ${distanceOf(swim)} ${swim.pool.unit} in ${[...times].join(' of ')}`;
}

const garminRow = (interval, stroke, lengths, distance, time, strokes) => [
    '',
    interval,
    stroke,
    lengths,
    distance,
    time,
    time,
    '1:40',
    '1:35',
    '36',
    '120',
    '140',
    strokes,
    '11',
    '9',
];

/** Ten timed lengths with a pause after the last, a rest, and a drill lap. */
export const GARMIN_ROWS = [
    ',Intervals,Swim Stroke,Lengths,Distance,Time,Cumulative Time,Avg Pace,Best Pace,Avg. Swolf,Avg HR,Max HR,Total Strokes,Avg Strokes,Calories'.split(
        ',',
    ),
    garminRow('1', 'Freestyle', '10', '250', '4:27.0', '110'),
    ...Array.from({ length: 10 }, (_, index) =>
        garminRow(`1.${index + 1}`, 'Freestyle', '1', '25', '0:25.5', '11'),
    ),
    garminRow('1.11', '--', '1', '--', '0:12', '--'),
    garminRow('', 'Rest', '0', '0', '0:30.0', '0'),
    garminRow('2', 'Drill', '40', '1,000', '22:00', '0'),
    garminRow('Summary', '--', '50', '1,250', '26:57', '110'),
];

export const GARMIN_CSV = GARMIN_ROWS.map((row) => row.map((cell) => `"${cell}"`).join()).join('\n');

/** Two lengths of free, a short rest, and two of kick. */
export const FORM_LINES = [
    'Swim Date,Swim Time,Set #,Length (m),Strk,Move Time,Rest Time,Cumul Time,Strk Count',
    '03/04/2026,06:30:00PM,1,25,FR,0:24.50,0:00.00,0:24.50,19',
    '03/04/2026,06:30:24PM,1,25,FR,0:26.00,0:00.00,0:50.50,21',
    '03/04/2026,06:30:50PM,1,0,REST,0:00.00,0:06.00,0:56.50,0',
    '03/04/2026,06:30:56PM,2,25,REST,0:00.00,0:35.00,1:31.50,0',
    '03/04/2026,06:31:31PM,2,25,REST,0:00.00,0:36.00,2:07.50,0',
];
