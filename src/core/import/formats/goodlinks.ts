import { z } from 'zod';
import { Flag, tagList, Text } from '../entry';
import { arrayFormat } from '../read/json';

const Link = z
  .object({
    url: Text,
    title: Text,
    summary: Text,
    author: Text,
    tags: tagList(','),
    starred: Flag,
    addedAt: Text,
    readAt: Text,
  })
  .transform((link) => ({
    ...link,
    excerpt: link.summary,
    favorite: link.starred,
    savedAt: link.addedAt,
    archived: link.readAt !== '' && link.readAt !== '0',
  }));

export const goodlinksJson = arrayFormat({ id: 'goodlinks-json', label: 'GoodLinks' }, ['addedAt'], Link);
