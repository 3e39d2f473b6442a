import { z } from 'zod';
import { Flag, listOf, tagList, Text } from '../entry';
import { refuseTooDeep } from '../limits';
import { arrayEntries, type JsonFormat } from '../read/json';

const List = z.object({ id: Text, name: Text, type: Text, parentId: Text });
type List = z.infer<typeof List>;

const Export = z.object({ bookmarks: z.array(z.unknown()), lists: listOf(List) });
const Bookmark = z.object({
  title: Text,
  createdAt: Text,
  tags: tagList(','),
  lists: listOf(Text),
  content: z.object({ url: Text, text: Text }).catch({ url: '', text: '' }),
  note: Text,
  archived: Flag,
});

export const karakeepJson: JsonFormat = {
  id: 'karakeep-json',
  label: 'Karakeep',
  matches: (json) => Export.safeParse(json).success,
  entries(json) {
    const { bookmarks, lists } = Export.parse(json);
    // A smart list is a saved search.
    const listsById = new Map(
      lists.filter(({ id, type }) => id && type !== 'smart').map((list) => [list.id, list]),
    );
    const Row = Bookmark.transform((row) => ({
      ...row,
      url: row.content.url,
      title: row.title || (row.content.url ? '' : row.content.text),
      savedAt: row.createdAt,
      folders: pathOf(
        listsById,
        row.lists.find((id) => listsById.has(id)),
      ),
    }));
    return arrayEntries(bookmarks, Row);
  },
};

function pathOf(listsById: Map<string, List>, id = ''): string[] {
  const path = new Set<List>();
  for (let list = listsById.get(id); list && !path.has(list); list = listsById.get(list.parentId)) {
    refuseTooDeep(path.add(list).size);
  }
  return [...path].reverse().map(({ name }) => name);
}
