/** A large number, with its unit small beside it. */
import AppText from './AppText';

interface FigureProps {
    value: string;
    unit?: string;
}

export default function Figure({ value, unit }: FigureProps) {
    return (
        <AppText variant="title">
            {unit ? `${value} ` : value}
            {unit ? (
                <AppText variant="caption" ink="secondary">
                    {unit}
                </AppText>
            ) : null}
        </AppText>
    );
}
