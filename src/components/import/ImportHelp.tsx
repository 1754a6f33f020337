/** How to get a file from the common watches, and how to write a CSV. It folds away once a file has been imported. */
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useFlag } from '../../hooks/app/useFlag';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Inset from '../common/Inset';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';

const WAYS_TO_A_FILE = {
    Garmin: 'On the Garmin Connect website, open the swim and export the original. Pick the ZIP as it is.',
    'Apple Watch': 'Export the workout as FIT with an app such as HealthFit or RunGap.',
    'Coros, Suunto and FORM': 'Open the swim in their own app, and export it as FIT, or FORM’s as CSV.',
    'Years at once':
        'Export Garmin Connect’s activity list as CSV, or download your archive from Strava. If that is over 20 MB, pick the activities.csv in it.',
};

const EXAMPLE = [
    'date,lap,stroke,lengths,time_sec',
    '2026-03-14 07:30,1,free,16,450',
    '2026-03-14 07:30,2,back,4,1:52.5',
];

export default function ImportHelp() {
    const [hasImported] = useFlag('hasImported');
    const [isUnfolded, setUnfolded] = useState(false);
    if (hasImported && !isUnfolded) {
        return (
            <ListRow icon="help-circle-outline" label="How to get a file" onPress={() => setUnfolded(true)} />
        );
    }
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
                <Heading title="Your own sheet" />
                <AppText variant="small" ink="secondary">
                    Save it as CSV. It needs a date, a distance and a time, and you say which column is which.
                    These columns, with one row a lap, are read as they are:
                </AppText>
                <Inset>
                    <AppText variant="caption" selectable style={styles.code}>
                        {EXAMPLE.join('\n')}
                    </AppText>
                </Inset>
                <AppText variant="small" ink="secondary">
                    You can add strokes, rest_sec, pool_length, unit and note.
                </AppText>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
