import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PAGE_SIZE, type ResultWindow, type Search } from '../../core/search/result-window';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { ResultItem } from './ResultItem';
import { ResultsHeading } from './ResultsHeading';

interface Props {
  results: ResultWindow;
  onPage: (page: number) => void;
  onChange: (changes: Partial<Search>) => void;
  /** A result of this search is being opened. */
  onOpen: (text: string) => void;
}

const AT_ONCE = { minimumViewTime: 0 };

export const ResultList = memo(function ResultList({ results, onPage, onChange, onOpen }: Props): ReactNode {
  const { search, ids, rows, counts } = results;
  const list = useRef<FlashListRef<number>>(null);
  useScrollToTop(list);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [search.text, search.archived],
  );
  const followPage = useCallback(
    ({ viewableItems: [first] }: { viewableItems: ViewToken<number>[] }) => {
      if (first) onPage(Math.floor((first.index ?? 0) / PAGE_SIZE));
    },
    [onPage],
  );
  const noteOpening = useCallback(() => onOpen(search.text), [onOpen, search.text]);

  return (
    <List
      ref={list}
      data={ids}
      keyExtractor={String}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={followPage}
      keyboardShouldPersistTaps="handled"
      // In a browser, keyboardDismissMode would also take the focus when new results scroll to the top.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      ListHeaderComponent={<ResultsHeading results={results} onChange={onChange} onOpen={noteOpening} />}
      renderItem={({ item: id, index }) => {
        const row = rows[id];
        return (
          <>
            {index === counts?.matches && (
              <Section title="Nearest" note="These are close, but don’t have all your words." />
            )}
            {row ? <ResultItem row={row} onOpen={noteOpening} /> : <View style={styles.unread} />}
          </>
        );
      }}
    />
  );
});

const styles = StyleSheet.create({ unread: { height: 150 } });
