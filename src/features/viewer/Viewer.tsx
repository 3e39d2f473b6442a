import type { ReactNode } from 'react';
import type { Item } from '../../core/db/schema';
import type { ItemTarget } from '../../state/routes';
import { CodeViewer } from './CodeViewer';
import { FileViewer } from './FileViewer';
import { ImageViewer } from './image/ImageViewer';
import { LocalCopy } from './LocalCopy';
import { MediaViewer } from './media/MediaViewer';
import { PdfViewer } from './pdf/PdfViewer';

export function Viewer({ item, target }: { item: Item; target: ItemTarget }): ReactNode {
  if (item.codeValue !== null) return <CodeViewer item={item} />;
  if (item.filePath === null)
    return (
      <FileViewer
        item={item}
        problem="Its content was not in the backup or spreadsheet that the item came from."
      />
    );
  if (item.type === 'file')
    return <FileViewer item={item} problem="Read Later has no viewer for this kind of file." />;
  if (item.type === 'pdf') return <PdfViewer key={item.filePath} item={item} words={target.words ?? []} />;

  const Shown = item.type === 'image' ? ImageViewer : MediaViewer;
  return (
    <LocalCopy key={item.filePath} item={item}>
      {(file) => <Shown {...file} />}
    </LocalCopy>
  );
}
