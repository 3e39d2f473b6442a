import type { ReactNode } from 'react';
import type { Header } from '../../core/backup/format/records';
import { formatDate, formatNumber } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function BackupPreview({
  header: { createdAt, counts, includesFiles },
}: {
  header: Header;
}): ReactNode {
  return (
    <Section
      title={`Backup of ${formatDate(createdAt)}`}
      note="Restoring adds to your library and deletes no item. Where both hold the same item, its newer version is kept."
    >
      <Row label="Items" value={formatNumber(counts.items)} />
      <Row label="Collections" value={formatNumber(counts.collections)} />
      <Row label="Tags" value={formatNumber(counts.tags)} />
      <Row label="Highlights" value={formatNumber(counts.highlights)} />
      <Row label="Pictures and files" value={includesFiles ? 'Included' : 'Left out'} />
    </Section>
  );
}
