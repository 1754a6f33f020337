/** Keys a log form as a swimmer would. */
import { emptyForm } from '../src/logForm/convert';
import {
    afterAddRow,
    afterChoosingExtent,
    afterChoosingGap,
    afterKey,
    afterNext,
    afterTakingGhost,
    focusedIn,
    focusedOn,
    readyToType,
} from '../src/logForm/typing';
import { DURATION_CELL } from '../src/models/logForm';
import { day, POOL_25M } from './swims';

const CONTROLS = {
    ' ': afterNext,
    '+': afterAddRow,
    '"': afterTakingGhost,
    '<': (typing) => afterKey(typing, 'delete'),
    '=': (typing) => focusedOn(typing, DURATION_CELL),
    '@': (typing) => afterChoosingGap(typing, 'sendOff'),
    r: (typing) => afterChoosingGap(typing, 'rest'),
    d: (typing) => afterChoosingExtent(typing, 'distance'),
    l: (typing) => afterChoosingExtent(typing, 'lengths'),
};

export const NEW_FORM = emptyForm(POOL_25M, day(0));
export const NEW_TOTAL = emptyForm(POOL_25M, day(0), true);

/** Each character is a key of the pad or one of `CONTROLS`: "8 4 140" is 8 × 4 lengths in 1:40. */
export function keyed(keys, form = NEW_FORM, [row, column] = []) {
    const typing = {
        form,
        focus: null,
        replaces: true,
        isAcross: false,
        extent: 'lengths',
        gap: 'rest',
        totalGhost: '',
    };
    const start = column ? focusedIn(typing, row, column) : readyToType(typing);
    return [...keys].reduce((state, key) => CONTROLS[key]?.(state) ?? afterKey(state, key), start).form;
}
