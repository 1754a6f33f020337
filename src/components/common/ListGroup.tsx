/** Rows that belong together, on one card with a line between them. */
import { Children, createContext, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Card from './Card';
import Divider from './Divider';

/** True inside a group, where a row needs no card of its own. */
export const InListGroup = createContext(false);

export default function ListGroup({ children }: { children: ReactNode }) {
    return (
        <Card style={styles.card}>
            <InListGroup value>
                {Children.toArray(children).map((row, index) => (
                    <View key={isValidElement(row) ? row.key : index}>
                        {index > 0 && (
                            <View style={styles.between}>
                                <Divider />
                            </View>
                        )}
                        {row}
                    </View>
                ))}
            </InListGroup>
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0 }, between: { paddingHorizontal: space.md } });
