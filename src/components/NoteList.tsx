import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../state/routes';
import { useNotes } from '../state/use-notes';
import { formatDate } from '../ui/format';
import { Hairline } from '../ui/Hairline';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { LAYOUT } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { Loaded } from './Loaded';
import { Paragraphs } from './Paragraphs';

/** The notes on an item, each leading to its editor. */
export function NoteList({ itemId }: { itemId: number }): ReactNode {
  const navigator = useNavigator();
  return (
    <Loaded query={useNotes(itemId)}>
      {(notes) => (
        <>
          {notes.map(({ id, body, updatedAt }) => (
            <Fragment key={id}>
              <Touch
                feedback="shade"
                onPress={() => navigator.navigate('Note', { itemId, noteId: id })}
                style={[LAYOUT.block, styles.note]}
              >
                <Paragraphs text={body} />
                <Text variant="quiet" tone="muted">
                  {formatDate(updatedAt)}
                </Text>
              </Touch>
              <Hairline />
            </Fragment>
          ))}
          <Row
            icon={Plus}
            label={<Text tone="accent">Add a note</Text>}
            onPress={() => navigator.navigate('Note', { itemId })}
          />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ note: { gap: 4 } });
