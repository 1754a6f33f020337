/** How to get a file from the common watches, and how to write a CSV. */
import { Platform, StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Inset from '../common/Inset';
import Stack from '../common/Stack';

const WAYS_TO_A_FILE = {
    Garmin: 'On the Garmin Connect website, open the swim and export the original file. Unzip it for the FIT file. The splits CSV works too.',
    'Apple Watch': 'Export the workout as FIT with an app such as HealthFit or RunGap.',
    'Coros and Suunto': 'Open the swim in the watch’s own app, and export it as FIT.',
    'Anything that uploads to Strava': 'On the Strava website, open the swim and choose Export Original.',
};

const EXAMPLE = [
    'date,lap,stroke,lengths,time_sec',
    '2026-03-14 07:30,1,free,16,450',
    '2026-03-14 07:30,2,back,4,1:52.5',
];

export default function ImportHelp() {
    return (
        <>
            <Card>
                <Heading title="Getting a file" />
                {Object.entries(WAYS_TO_A_FILE).map(([device, way]) => (
                    <Stack key={device}>
                        <AppText variant="label">{device}</AppText>
                        <AppText variant="small" ink="secondary">
                            {way}
                        </AppText>
                    </Stack>
                ))}
            </Card>
            <Card>
                <Heading title="Your own CSV" />
                <AppText variant="small" ink="secondary">
                    One row a lap, and as many swims as you like. The CSV from FORM goggles is read as it is.
                </AppText>
                <Inset>
                    <AppText variant="caption" selectable style={styles.code}>
                        {EXAMPLE.join('\n')}
                    </AppText>
                </Inset>
                <AppText variant="small" ink="secondary">
                    You can add the columns strokes, rest_sec, pool_length and unit.
                </AppText>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
