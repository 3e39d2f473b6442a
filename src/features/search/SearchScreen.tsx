import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { isEmptyQuery, parseQuery, QUERY_MAX_LENGTH } from '../../core/search/parse-query';
import { rememberSearch } from '../../core/search/recent-searches';
import type { Search } from '../../core/search/result-window';
import { Loaded } from '../../components/Loaded';
import { useAction } from '../../state/use-action';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { MARGIN, TARGET } from '../../ui/tokens';
import { ResultList } from './ResultList';
import { SearchStart } from './SearchStart';
import { useResults } from './use-results';

export function SearchScreen(): ReactNode {
  const act = useAction();
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const [search, setSearch] = useState<Search>({ text: '', archived: false });
  const [page, setPage] = useState(0);
  const { shown, ranking } = useResults(search, page);

  const change = useCallback((changes: Partial<Search>) => {
    setSearch((before) => ({ ...before, ...changes, ...(changes.text === '' && { archived: false }) }));
    setPage(0);
  }, []);
  const finishTyping = useCallback(
    (text: string) => {
      Keyboard.dismiss();
      act((library) => rememberSearch(library, text));
    },
    [act],
  );
  function startWith(text: string): void {
    change({ text });
    field.current?.focus();
  }

  return (
    <Screen large title="Search" scrolls={false}>
      <View style={styles.box}>
        <TextField
          ref={field}
          role="searchbox"
          label="Search your library"
          hideLabel
          placeholder="Titles, text, notes, highlights"
          value={search.text}
          onChangeText={(text) => change({ text })}
          onSubmitEditing={() => finishTyping(search.text)}
          maxLength={QUERY_MAX_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          style={styles.field}
        />
        {search.text !== '' && (
          <IconButton
            icon={X}
            size={18}
            tone="muted"
            label="Clear search"
            onPress={() => startWith('')}
            style={styles.clear}
          />
        )}
      </View>
      {isEmptyQuery(parseQuery((shown.data?.search ?? search).text)) ? (
        <SearchStart onRecall={(text) => change({ text })} onStart={startWith} />
      ) : ranking.error ? (
        <Loaded query={ranking} />
      ) : (
        <Loaded query={shown}>
          {(results) => (
            <ResultList results={results} onPage={setPage} onChange={change} onOpen={finishTyping} />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: MARGIN, marginBottom: 4 },
  field: { paddingEnd: TARGET },
  clear: { position: 'absolute', top: 0, bottom: 0, end: 0 },
});
