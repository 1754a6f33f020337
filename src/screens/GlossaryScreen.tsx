/** The glossary, to browse by group or to search. A term opens as a sheet. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import Icon from '../components/common/Icon';
import Row from '../components/common/Row';
import Screen from '../components/common/Screen';
import Section from '../components/common/Section';
import Stack from '../components/common/Stack';
import Tap from '../components/common/Tap';
import TextField from '../components/common/TextField';
import { GLOSSARY, searchGlossary } from '../data/glossary';
import { showTerm } from '../stores/glossaryStore';
import { space } from '../theme';
import { groupBy } from '../utils/lists';

export default function GlossaryScreen() {
    const [query, setQuery] = useState('');
    const groups = groupBy(searchGlossary(query), (key) => GLOSSARY[key].group);
    return (
        <Screen title="Glossary">
            <TextField
                label="Search"
                placeholder="SWOLF, send-off, catch-up…"
                inputMode="search"
                value={query}
                onChangeText={setQuery}
            />
            {[...groups].map(([group, keys]) => (
                <Section key={group} title={group}>
                    <Card style={styles.terms}>
                        {keys.map((key) => (
                            <Tap key={key} aria-label={GLOSSARY[key].title} onPress={() => showTerm(key)}>
                                <Row>
                                    <Stack grow>
                                        <AppText variant="lead">{GLOSSARY[key].title}</AppText>
                                        <AppText variant="caption" ink="secondary" numberOfLines={1}>
                                            {GLOSSARY[key].body}
                                        </AppText>
                                    </Stack>
                                    <Icon name="chevron-right" />
                                </Row>
                            </Tap>
                        ))}
                    </Card>
                </Section>
            ))}
            {groups.size === 0 && (
                <EmptyState
                    icon="magnify"
                    title="No term matches"
                    text="Try a shorter word, or browse them all."
                >
                    <Button look="secondary" label="Clear search" onPress={() => setQuery('')} />
                </EmptyState>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ terms: { gap: space.sm, paddingVertical: space.md } });
