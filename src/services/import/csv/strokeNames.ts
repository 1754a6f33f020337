/** Strokes as swimmers, watches and Garmin Connect's translations name them. */
import { DRILLS } from '../../../data/drills';
import { isTechniqueWork, type Kit, KITS, type Stroke, STROKES } from '../../../models/swim';

const NAMES: Record<Stroke, string> = {
    free: `free, freestyle, fr, fs, fc, crawl, front crawl, freistil, kraul, kraulen, nage libre, libre,
        estilo libre, crol, stile libero, livre, estilo livre, nado livre, vrije slag, borstcrawl, frisim, fri,
        fristil, vapaauinti, dowolny, styl dowolny, volný způsob, gyors, gyorsúszás, serbest, вольный стиль,
        кроль, 自由形, クロール, 自由泳, 自由式, 자유형`,
    back: `back, backstroke, bk, ba, back crawl, rücken, ruecken, rucken, rückenschwimmen, dos, dos crawlé,
        espalda, dorso, costas, nado costas, rugslag, ryggsim, rygg, ryg, rygcrawl, selkäuinti, grzbietowy,
        styl grzbietowy, znak, hátúszás, sırtüstü, на спине, 背泳ぎ, 仰泳, 仰式, 배영`,
    breast: `breast, breaststroke, breastroke, br, brst, brust, brustschwimmen, brasse, braza, pecho, rana, peito,
        nado peito, bruços, schoolslag, bröstsim, bryst, brystsvømning, brystsvømming, rintauinti, klasyczny,
        styl klasyczny, prsa, mellúszás, kurbağalama, брасс, 平泳ぎ, 蛙泳, 蛙式, 평영`,
    fly: `fly, butterfly, fl, bf, schmetterling, delfin, delphin, papillon, mariposa, farfalla, delfino,
        borboleta, nado borboleta, vlinderslag, fjärilsim, perhosuinti, motylkowy, styl motylkowy, motýlek,
        pillangó, kelebek, баттерфляй, バタフライ, 蝶泳, 蝶式, 접영`,
    im: `im, medley, individual medley, lagen, 4 nages, quatre nages, estilos, misti, wisselslag, 個人メドレー`,
    mixed: `mixed, mix, mixed strokes, choice, unknown, swim, warm up, warm down, cool down,
        gemischt, mixte, mixto, misto, gemengd`,
    kick: `kick, kicks, kicking, kickboard, legs, beine, jambes, battements, patada, gambe`,
    drill: `drill, drills, scull, technique, technik, übung, techniktraining, exercice, exercices, éducatif, éducatifs,
        ejercicio, técnica, tecnica, esercizio, esercizi, exercício, educativo, oefening, övning, øvelse, harjoite,
        ćwiczenie, cvičení, упражнение, ドリル, 드릴`,
};

/** Without case, spaces or punctuation, and without accented letters, which spreadsheets often garble. */
const keyOf = (name: string) => name.toLowerCase().replace(/[\s._'()/\u00c0-\u024f\ufffd-]/g, '');

const BY_KEY = new Map(
    STROKES.flatMap((stroke) => NAMES[stroke].split(',').map((name) => [keyOf(name), stroke] as const)),
);

const DRILL_KEYS = new Set(Object.values(DRILLS).map(({ name }) => keyOf(name)));

const KIT_NAMES: Record<Kit, RegExp> = {
    fins: /\b(fins?|flippers|flossen|palmes|aletas|pinne)\b/i,
    paddles: /\b(paddles?|plaquettes|palas|palette)\b/i,
    'pull-buoy': /\b(pull|buoy|pullbuoy)\b/i,
};

const LONGEST_NAME = 200;

export function parseKit(text: string): Kit[] {
    return KITS.filter((kit) => KIT_NAMES[kit].test(text));
}

/** Null for a name that means nothing. "Easy free" is free, "free kick" is kick, and "free/back" and "pull" are mixed. */
export function parseStroke(name: string): Stroke | null {
    if (name === '' || name.length > LONGEST_NAME) return null;
    const key = BY_KEY.has(name) ? name : keyOf(name);
    const whole = BY_KEY.get(key) ?? (DRILL_KEYS.has(key) ? 'drill' : null);
    if (whole) return whole;

    const named = new Set(name.split(/[\s\d/+&,()-]+/).flatMap((word) => BY_KEY.get(keyOf(word)) ?? []));
    const [only = parseKit(name).length > 0 ? 'mixed' : null] = named;
    return [...named].find(isTechniqueWork) ?? (named.size > 1 ? 'mixed' : only);
}
