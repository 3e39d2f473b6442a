import Highlighter from 'lucide-react-native/icons/highlighter';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HighlightColors } from '../../components/highlights/HighlightColors';
import { HighlightRow } from '../../components/highlights/HighlightRow';
import { HighlightSheet } from '../../components/highlights/HighlightSheet';
import { Loaded } from '../../components/Loaded';
import { listAllHighlights } from '../../core/highlights/all-highlights';
import type { HighlightColor } from '../../core/highlights/highlights';
import { useNavigator } from '../../state/routes';
import { useLibraryQuery } from '../../state/use-library-query';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Hairline } from '../../ui/Hairline';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toggled } from '../../ui/toggled';
import { LAYOUT, MARGIN } from '../../ui/tokens';
import { VaultSheet } from './VaultSheet';

const ROWS_A_PAGE = 100;

/** The highlights of the whole library, newest first, under the titles of their items. */
export function HighlightsScreen(): ReactNode {
  const { navigate } = useNavigator();
  const [view, setView] = useState({ colors: [] as HighlightColor[], limit: ROWS_A_PAGE });
  const [editedId, setEditedId] = useState<number | null>(null);
  const [isExporting, setExporting] = useState(false);
  const query = useLibraryQuery(
    ['all-highlights', view],
    (library) => listAllHighlights(library, view),
    ['highlights', 'items'],
    { keepPrevious: true },
  );
  const { colors } = view;
  const edited = query.data?.find(({ id }) => id === editedId);
  const hasAny = colors.length > 0 || Boolean(query.data?.length);
  const showOnly = (chosen: HighlightColor[]): void => setView({ colors: chosen, limit: ROWS_A_PAGE });
  const toggle = (color: HighlightColor): void => showOnly(toggled(colors, color));

  const empty = hasAny ? (
    <EmptyState
      icon={Highlighter}
      title="No highlights in that colour"
      action={{ label: 'Show all', onPress: () => showOnly([]) }}
    />
  ) : (
    <EmptyState
      icon={Highlighter}
      title="No highlights yet"
      detail="Select some text in an article, then pick a colour."
      action={{ label: 'Go to the Library', onPress: () => navigate('LibraryTab') }}
    />
  );
  return (
    <Screen
      title="Highlights"
      scrolls={false}
      actions={hasAny && <Button kind="plain" label="Export all" onPress={() => setExporting(true)} />}
    >
      {hasAny && (
        <View style={[LAYOUT.wrap, styles.filter]}>
          <Text variant="label" tone="muted">
            {colors.length > 0 ? 'Only these' : 'All colours'}
          </Text>
          <HighlightColors role="checkbox" chosen={colors} onChoose={toggle} />
        </View>
      )}
      <Loaded query={query}>
        {(rows) =>
          rows.length === 0 ? (
            empty
          ) : (
            <List
              key={colors.join()}
              data={rows}
              keyExtractor={({ uuid }) => uuid}
              onEndReached={() =>
                rows.length === view.limit && setView({ colors, limit: view.limit + ROWS_A_PAGE })
              }
              onEndReachedThreshold={2}
              renderItem={({ item: highlight, index }) => (
                <>
                  {rows[index - 1]?.itemId !== highlight.itemId && (
                    <>
                      <Hairline />
                      <Text
                        role="heading"
                        aria-level={2}
                        variant="strong"
                        numberOfLines={2}
                        style={styles.title}
                      >
                        {highlight.title}
                      </Text>
                    </>
                  )}
                  <HighlightRow
                    highlight={highlight}
                    onPress={() => navigate('Item', { itemId: highlight.itemId, highlightId: highlight.id })}
                    onEdit={() => setEditedId(highlight.id)}
                  />
                </>
              )}
            />
          )
        }
      </Loaded>
      {edited && <HighlightSheet highlight={edited} onClose={() => setEditedId(null)} />}
      {isExporting && <VaultSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { justifyContent: 'space-between', paddingStart: MARGIN, paddingEnd: 13, paddingBottom: 4 },
  title: { paddingHorizontal: MARGIN, paddingTop: 16 },
});
