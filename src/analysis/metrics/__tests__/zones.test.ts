import { POOL_25M, typedLap } from '../../../../test/swims';
import { lapZone, zoneShares } from '../zones';

const UNZONED = [{ stroke: 'kick' }, { stroke: 'drill' }, { timeEstimated: true }, { doubted: true }].map(
    (marks) => typedLap(4, 130, marks),
);

test('kick, drill, estimated and doubted laps have no zone, and no share of the zones', () => {
    expect(UNZONED.map((lap) => lapZone(lap, POOL_25M, 100))).toEqual([null, null, null, null]);
    expect(zoneShares([typedLap(4, 102), ...UNZONED], POOL_25M, 100)).toEqual({
        1: 0,
        2: 0,
        3: 1,
        4: 0,
        5: 0,
    });
    expect(zoneShares(UNZONED, POOL_25M, 100)).toEqual({ 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 });
});
