/** A swim as the messages that a watch would record, and swims as Lanenote's CSV. */
import { format } from 'date-fns/format';
import { sumBy } from 'es-toolkit/math';
import { lengthsOrAverages } from '../../src/analysis/metrics/laps';
import { metresOf } from '../../src/analysis/metrics/totals';
import type { Swim } from '../../src/models/swim';
import { poolMetres } from '../../src/utils/units';
import type { FitMessage } from './writeFit';

const FIT_EPOCH_SEC = 631_065_600;
const STROKE_CODES = ['free', 'back', 'breast', 'fly', 'drill', 'mixed', 'im'];
const DEVELOPMENT_MANUFACTURER = 255;

export function fitMessagesOf(swim: Swim): FitMessage[] {
    const startTime = Math.floor(swim.startAt / 1000) - FIT_EPOCH_SEC;
    const poolCm = poolMetres(swim.pool) * 100;
    const span = (fromSec: number, timeSec: number) => ({
        startTime: startTime + fromSec,
        timestamp: startTime + fromSec + timeSec,
        elapsedMs: timeSec * 1000,
        timerMs: timeSec * 1000,
    });

    const messages: FitMessage[] = [
        { kind: 'fileId', fields: { type: 4, manufacturer: DEVELOPMENT_MANUFACTURER } },
    ];
    const add = (kind: FitMessage['kind'], fields: FitMessage['fields']) => messages.push({ kind, fields });
    let clockSec = 0;
    const advance = (timeSec: number) => {
        for (let second = Math.ceil(clockSec); second < clockSec + timeSec; second++) {
            add('record', { timestamp: startTime + second, heartRate: 120 + (second % 40) });
        }
        clockSec += timeSec;
        return span(clockSec - timeSec, timeSec);
    };

    for (const lap of swim.laps) {
        const lapSpan = span(clockSec, lap.timeSec);
        for (const { timeSec, strokeCount, stroke } of lengthsOrAverages(lap)) {
            add('length', {
                ...advance(timeSec),
                strokes: strokeCount ?? 0,
                stroke: STROKE_CODES.indexOf(stroke),
                active: 1,
            });
        }
        add('lap', {
            ...lapSpan,
            distanceCm: lap.lengthCount * poolCm,
            activeLengths: lap.lengthCount,
            heartRate: lap.heartRate,
        });
        if (!lap.restSec) continue;
        const rest = advance(lap.restSec);
        add('length', { ...rest, active: 0 });
        add('lap', { ...rest, distanceCm: 0, activeLengths: 0 });
    }
    add('session', {
        ...span(0, clockSec),
        sport: 5,
        subSport: 17,
        distanceCm: metresOf(swim) * 100,
        strokes: sumBy(swim.laps, (lap) => lap.strokeCount ?? 0),
        poolCm,
        poolUnit: swim.pool.unit === 'yd' ? 1 : 0,
    });
    const { timestamp } = span(0, clockSec);
    add('activity', { timestamp, localTimestamp: timestamp + swim.utcOffsetMin * 60 });
    return messages;
}

export function csvOf(swims: readonly Swim[]): string {
    const rows = swims.flatMap(({ startAt, laps, pool }) => {
        const date = format(startAt, 'yyyy-MM-dd HH:mm');
        return laps.map((lap, index) =>
            [
                date,
                index + 1,
                lap.stroke,
                lap.lengthCount,
                lap.timeSec,
                // People count both arms.
                lap.strokeCount && lap.strokeCount * (lap.stroke === 'free' || lap.stroke === 'back' ? 2 : 1),
                lap.restSec,
                pool.length,
                pool.unit,
            ].join(),
        );
    });
    return ['date,lap,stroke,lengths,time_sec,strokes,rest_sec,pool_length,unit', ...rows, ''].join('\n');
}
