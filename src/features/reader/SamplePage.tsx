import { type ReactNode, useState } from 'react';
import { SandboxedPage } from '../../platform/SandboxedPage';
import { PAGE_HTML } from '../../reader-page/generated/page';
import { useTheme } from '../../ui/use-theme';
import { type Page, useLook, useSent } from './use-page';

const SAMPLE = {
  language: 'en',
  html: `<p>The train had left the last suburb behind when she opened the article she had saved in
    <em>March</em>. There was no signal out here, and for once that did not matter.</p>
    <p>Fields went by, then a river, then more fields. She looked up only when the trolley came.</p>`,
};

/** A few lines in the owner's theme and type. */
export function SamplePage({ label }: { label: string }): ReactNode {
  const [page, setPage] = useState<Page>(null);
  const hasFont = useLook(page, { top: 0, bottom: 0, side: 0 }, SAMPLE.html);
  useSent(
    page,
    hasFont ? { type: 'article', article: SAMPLE, place: { offset: 0, progress: 0 } } : undefined,
  );
  return (
    <SandboxedPage
      html={PAGE_HTML}
      label={label}
      backgroundColor={useTheme().colors.background}
      onReady={setPage}
      onMessage={() => {}}
    />
  );
}
