/** A large number, with its unit small beside it. */
import AppText from './AppText';

interface FigureProps {
    value: string;
    unit?: string;
    /** For the one figure that a screen is about. */
    large?: boolean;
}

export default function Figure({ value, unit, large }: FigureProps) {
    return (
        <AppText variant={large ? 'display' : 'title'}>
            {unit ? `${value} ` : value}
            {unit ? (
                <AppText variant={large ? 'small' : 'caption'} ink="secondary">
                    {unit}
                </AppText>
            ) : null}
        </AppText>
    );
}
