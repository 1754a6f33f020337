/** What a column's heading says that it holds, and in which unit. */
import { type Field, FIELDS, type FieldUnit } from '../../../models/columnMatch';
import { parseDistanceUnit } from '../csv/numbers';

/** Each field's names, best first. Where two fields share a name, what the column holds decides. */
const NAMES: Record<Field, string> = {
    date: `date, start date local, start time local, date time, start date, datum, fecha, data, dato, päivä,
        päivämäärä, дата, 日期, 日付, 날짜, day, tag, jour, día, giorno, dag, when, start time, start, started,
        started at, timestamp`,
    startTime: `start time, time of day, start, started, start at, time start, time in, begin, from, clock,
        uhrzeit, startzeit, beginn, heure, début, hora, ora, starttijd, starttid, time, zeit, tijd, tid`,
    endTime: `end time, end, ended, ended at, end date, time end, finish, finish time, finished, time out, stop,
        until, to, ende, fin`,
    sport: `sport, sport type, activity, type, exercise, exercise type, discipline, workout, name, sportart,
        aktivität, aktivitätsart, activité, actividad, deporte, attività, type d'activité,
        tipo de actividad, tipo attività, tipo de atividade, activiteitstype, aktivitetstyp, aktivitätstyp`,
    session: 'session, session id, id',
    lap: 'lap, lap index, interval, split, rep, length, laps, runde',
    reps: 'reps, repeats, repetitions, times, x, qty, wiederholungen, wdh',
    stroke: `stroke, stroke type, style, main stroke, strokes, stil, schwimmstil, lage, nage, estilo, stile, slag,
        simsätt, стиль, 泳姿, 泳法, type`,
    distance: `distance, dist, distance swam, volume, strecke, distanz, entfernung, distancia, distância, distanza,
        afstand, distans, sträcka, distanse, dystans, matka, дистанция, расстояние, 距离, 距離, 거리, length`,
    lengths: `lengths, laps, active lengths, length count, lap count, pool lengths, lens, bahnen, längen, longueurs,
        largos, piscinas, vasche, banen, baantjes, längder, baner, length, lap`,
    time: `moving time, moving duration, moving, active time, time moving, bewegungszeit, zeit in bewegung,
        temps de déplacement, durée de déplacement, tiempo en movimiento, tempo in movimento, tempo em movimento,
        tijd bewogen, beweegtijd, färdtid, 移动时间, lap time, split time, time each, timer time, time, time taken, time spent,
        zeit, temps, tiempo, tempo, tijd, tid, czas, aika, время, 时间, 時間, 시간, タイム, split, result`,
    duration: `duration, dur, time in pool, time in water, pool time, dauer,
        gesamtzeit, durée, duración, duração, durata, duur, varighed, varighet, kesto, 时长, time,
        elapsed time, elapsed, elapsed duration`,
    rest: 'rest, rest time, rest after, rest interval, recovery, pause, repos, descanso, recupero, rust, vila',
    sendOff: 'send off, on, interval, cycle, abgang',
    strokes: `strokes, stroke count, spl, züge, schläge, mouvements, nombre total de mouvements,
        brazadas, braçadas, bracciate, slagen`,
    pool: `pool length, pool, pool size, pool len, course, lane length, lap length, becken, beckenlänge, bahnlänge,
        schwimmbadlänge, bassin, longueur de piscine, piscine, piscina, vasca, baanlengte, bassäng, length`,
    unit: 'unit, units, pool unit, pool units, distance unit, einheit, unité, unidad',
    heartRate: `heart rate, avg heart rate, average heart rate, heart rate average, avg hr, average hr, hr avg, hr,
        bpm, avg bpm, pulse, puls, herzfrequenz, fc, fc media, fc moyenne, fréquence cardiaque moyenne`,
    kit: 'kit, equipment, gear, aids',
    effort: 'effort, rpe, perceived effort, perceived exertion, exertion, anstrengung',
    note: `note, notes, comment, comments, remarks, description, notiz, notizen, bemerkung, bemerkungen, kommentar,
        commentaire, commentaires, remarques, nota, notas, comentarios, observações, opmerking, opmerkingen,
        anteckningar, 备注, メモ`,
    utcOffset: 'utc offset',
    strokeCounting: 'stroke counting',
    timeEstimated: 'time estimated',
    totalsOnly: 'totals only',
    excluded: 'excluded',
    inMainSet: 'main set',
};

const TIME_UNITS: readonly (readonly [FieldUnit, RegExp])[] = [
    ['sec', /^(s|secs?|seconds|sek|sekunden|secondes|segundos|秒)$/],
    ['min', /^(mins?|minut(es?|en|os|i|er|ter|y)|mn|мин|分|分钟)$/],
    ['ms', /^(ms|millis(econds)?)$/],
    ['hours', /^(h|hrs|hours?|std|stunden|heures|horas)$/],
];

/** Words that add nothing: "Total swim distance" is "distance". */
const PADDING = /^(total|swim|swimming|swum|workout|activity|session|number|num|no|nr|of|the|anzahl)$/;

/** With one of these, a distance or a time is not the swim's own. */
const ANOTHER_FIGURE =
    /^(\d+\w*|pace|speed|per|pro|par|por|av[eg]\w*|mean|best|fastest|pb|max|goal|target|plan\w*|cum\w*|to|so|run\w*|bike|cycl\w*|ride|walk\w*|week\w*|month\w*|year\w*|[my]td|remain\w*|left|rest\w*|warm\w*|cool\w*|kick|zone\d?|sleep|cal\w*|kcal|steps|elev\w*|units?|ø|moyen\w*|m[eé]di[ao])$/;

/** The fields that a phrase is searched for, with those that can stand for each other together. */
export const PHRASED: readonly (readonly Field[])[] = [
    ['date'],
    ['distance', 'lengths'],
    ['time', 'duration'],
    ['note'],
];

/** After every whole name. */
export const PHRASE_RANK = 100;

/** Spreadsheets often garble accented letters, and people often leave their accents off. */
const withoutAccented = (word: string) => word.replace(/[\u00c0-\u024f\ufffd]/g, '');
const withoutAccents = (word: string) =>
    word
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize();

export interface Heading {
    name: string;
    /** What it speaks of, where it is a phrase such as "How many laps?". */
    topics: string[];
    timeUnit: FieldUnit | undefined;
    distanceUnit: FieldUnit | undefined;
    strokesPer: FieldUnit | undefined;
    isUtc: boolean;
}

const timeUnitOf = (word: string) => TIME_UNITS.find(([, pattern]) => pattern.test(word))?.[0];

const LONGEST_HEADING = 80;
const CLOCK_FORMAT = /\b(?:hh?|mm?|min)[:.](?:mm?|min|ss?|sec)(?:[:.](?:ss?|sec))?\b/;

export function readHeading(text: string): Heading {
    const lowered = text
        .slice(0, LONGEST_HEADING)
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .toLowerCase()
        .replace(/_/g, ' ');
    const [format = ''] = CLOCK_FORMAT.exec(lowered) ?? [];
    const [, perPhrase = '', per] = /stroke.*?((?:per |\/ ?)(lap|length))/.exec(lowered) ?? [];
    const words = lowered
        .replace(format, '')
        .replace(perPhrase, '')
        .replace(/\bin (?=[a-z])/, '')
        .replace(/\b(utc|gmt|[01] ?- ?10)\b|\/ ?10\b/, '')
        .split(/[^a-z0-9\u00c0-\uffff]+/)
        .filter(Boolean);

    const formatUnit = /^hh?:m+(in)?$/.test(format) ? 'hours' : /^m\w*\./.test(format) ? 'min.sec' : 'min';
    const timeUnit = format ? formatUnit : words.map(timeUnitOf).find(Boolean);
    const distanceUnit = words.map(parseDistanceUnit).find(Boolean);
    const named = words.filter((word) => !timeUnitOf(word) && !parseDistanceUnit(word));
    const telling = named.filter((word) => !PADDING.test(word) && !(per && /^av(g|erage)$/.test(word)));
    // A unit alone, such as "Yards" or "Minutes", names what it measures.
    const implied = timeUnit ? 'time' : distanceUnit ? 'distance' : named.join('');
    const name = withoutAccented(telling.join('')) || implied;
    return {
        name,
        topics: words.some((word) => ANOTHER_FIGURE.test(word))
            ? []
            : [...telling.map(withoutAccented), implied],
        timeUnit,
        distanceUnit,
        strokesPer:
            per === 'length' || name === 'spl'
                ? 'length'
                : per || words.includes('total')
                  ? 'lap'
                  : undefined,
        isUtc: /\b(utc|gmt)\b/.test(lowered),
    };
}

let ranksByName: Map<string, Partial<Record<Field, number>>> | undefined;

/** Built on the first import, and not at start-up. */
function ranksOf(name: string): Partial<Record<Field, number>> | undefined {
    if (!ranksByName) {
        ranksByName = new Map();
        for (const field of FIELDS) {
            for (const [rank, known] of NAMES[field].split(/,\s*/).entries()) {
                for (const spelling of [known, withoutAccents(known)].map((text) => readHeading(text).name)) {
                    ranksByName.set(spelling, { [field]: rank, ...ranksByName.get(spelling) });
                }
            }
        }
    }
    return ranksByName.get(name);
}

/** How good a name this is for the field, from 0 for the best; -1 when it is none of its names. */
export function rankOf(field: Field, { name, topics }: Heading): number {
    const ranks = ranksOf(name);
    if (ranks || !PHRASED.flat().includes(field)) return ranks?.[field] ?? -1;
    return topics.some((topic) => ranksOf(topic)?.[field] !== undefined) ? PHRASE_RANK : -1;
}

export function isKnownHeading(text: string): boolean {
    return !/^\d/.test(text) && ranksOf(readHeading(text).name) !== undefined;
}
