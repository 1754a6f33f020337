/** What the app calls each piece of kit. */
import type { Kit } from '../models/swim';

export const KIT_NAMES: Record<Kit, string> = { fins: 'Fins', paddles: 'Paddles', 'pull-buoy': 'Pull buoy' };
