/** A plain word on privacy. */
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';

export default function PrivacyScreen() {
    return (
        <Screen title="Privacy">
            <Notice
                icon="cellphone"
                ink="accent"
                title="Everything stays on this phone"
                text="Lanenote has no account, server, adverts or analytics. Your scores and briefings are worked out here, and nothing is collected or shared."
            />
            <Notice
                icon="file-outline"
                ink="accent"
                title="From a file, only the swim is kept"
                text="That is its date, pool, laps, lengths and the make of the watch. Heart rate, positions and serial numbers are not stored."
            />
            <Notice
                icon="sync"
                ink="accent"
                title="Strava, only if you connect it"
                text="Lanenote then reads your swims from Strava when you ask, and sends none to it. The connection is kept in the phone’s secure storage."
            />
            <Notice
                icon="trash-can-outline"
                ink="accent"
                title="Deleting means deleting"
                text="Delete all data, in Settings, removes everything for good. Lanenote keeps no other copy, though an iPhone’s own backup may hold one."
            />
        </Screen>
    );
}
