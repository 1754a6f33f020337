/** The Material Community icons that the app uses. After naming a new one, run `npm run icons`. */
import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icon-glyphs.json';

export type IconName = keyof typeof glyphs;

export const IconSet = createIconSet(glyphs, 'lanenote-icons', require('../../assets/icon-font.ttf'));
