/** Says where a picked file goes. */
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

export default function PrivateNote() {
    return (
        <Row style={styles.note}>
            <Icon name="lock-outline" size={16} />
            <AppText variant="caption" ink="secondary">
                Read on this phone. Nothing is uploaded.
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
