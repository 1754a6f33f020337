/** A doubted lap's time beside the time that it was held against. */
import { View } from 'react-native';
import type { ComparedTime } from '../../analysis/doubts/words';
import { themedStyles } from '../../hooks/ui/useTheme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';

/** The doubted time comes first. */
export default function TimesCompared({ times }: { times: readonly ComparedTime[] }) {
    const styles = useStyles();
    const longestSec = Math.max(...times.map(({ timeSec }) => timeSec));
    return (
        <Stack gap="sm">
            {times.map(({ label, timeSec, shown }, index) => (
                <Stack key={label} gap="xs">
                    <Row spread>
                        <AppText variant="small" ink={index === 0 ? 'text' : 'secondary'} grow>
                            {label}
                        </AppText>
                        <AppText variant="label" ink={index === 0 ? 'gold' : 'secondary'} tabular>
                            {shown}
                        </AppText>
                    </Row>
                    <View
                        style={[
                            styles.bar,
                            index === 0 && styles.doubted,
                            { width: `${(timeSec / longestSec) * 100}%` },
                        ]}
                    />
                </Stack>
            ))}
        </Stack>
    );
}

const useStyles = themedStyles((colors) => ({
    bar: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.line },
    doubted: { backgroundColor: colors.gold },
}));
