/** Lanenote's mark: the T at the end of a lane line. */
import { Image } from 'react-native';

export default function Mark({ size }: { size: number }) {
    return (
        <Image
            aria-hidden
            alt=""
            source={require('../../../assets/mark.png')}
            style={{ width: size, height: size }}
        />
    );
}
