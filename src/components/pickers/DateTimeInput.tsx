/** Each platform's own way to pick a date and a time. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { showError } from '../../services/device/toasts';
import { fonts, type Palette, radius, space } from '../../theme';
import { dayOnPhone, formatDay } from '../../utils/days';
import ListRow from '../common/ListRow';

interface DateTimeInputProps {
    instant: number;
    latest: number;
    /** In a browser, a half-typed date gives NaN. */
    onChange(instant: number): void;
}

const browserValue = (instant: number) =>
    Number.isNaN(instant) ? '' : format(instant, "yyyy-MM-dd'T'HH:mm");

export default function DateTimeInput({ instant, latest, onChange }: DateTimeInputProps) {
    const colors = useColors();
    if (Platform.OS === 'web') {
        return (
            <input
                type="datetime-local"
                aria-label="Date and time"
                defaultValue={browserValue(instant)}
                max={browserValue(latest)}
                onChange={(event) => onChange(parseISO(event.target.value).getTime())}
                style={browserStyle(colors)}
            />
        );
    }

    const picker = {
        value: new Date(instant),
        maximumDate: new Date(latest),
        onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
    };
    if (Platform.OS === 'ios') {
        return (
            <DateTimePicker
                {...picker}
                mode="datetime"
                display="inline"
                themeVariant={colors.scheme}
                accentColor={colors.accent}
            />
        );
    }

    const open = (mode: 'date' | 'time') =>
        DateTimePickerAndroid.open({
            ...picker,
            mode,
            onError: (error) => showError(error, 'The picker couldn’t be opened.'),
        });
    return (
        <>
            <ListRow
                icon="calendar-outline"
                label="Date"
                value={formatDay(dayOnPhone(instant), dayOnPhone(latest))}
                onPress={() => open('date')}
            />
            <ListRow
                icon="clock-outline"
                label="Time"
                value={format(instant, 'HH:mm')}
                onPress={() => open('time')}
            />
        </>
    );
}

const browserStyle = (colors: Palette) => ({
    padding: space.lg,
    border: `2px solid ${colors.line}`,
    borderRadius: radius.tile,
    background: colors.page,
    color: colors.text,
    colorScheme: colors.scheme,
    font: `16px ${fonts.semibold}`,
});
