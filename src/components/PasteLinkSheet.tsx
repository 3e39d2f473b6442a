import { type ReactNode, useEffect, useRef, useState } from 'react';
import { linksIn } from '../core/capture/shared-text';
import type { Library } from '../core/db/library';
import { saveLink } from '../core/links/save-link';
import { readClipboard } from '../platform/clipboard';
import { useAnnounceSaved } from '../state/use-saving';
import { TextSheet } from './TextSheet';

/** Starts with the links that are on the clipboard. Anything else there is left unseen. */
export function PasteLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const announce = useAnnounceSaved();
  const [copied, setCopied] = useState('');
  const hasTyped = useRef(false);

  useEffect(() => {
    // The system may ask first, so the answer can come late.
    void readClipboard().then((text) => {
      if (!hasTyped.current)
        setCopied(
          linksIn(text)
            .map(({ url }) => url)
            .join(' '),
        );
    });
  }, []);

  async function save(library: Library, text: string): Promise<void> {
    const found = linksIn(text);
    // Given something else, saveLink says what an address looks like.
    const links = found.length > 0 ? found : [{ url: text }];
    announce(await Promise.all(links.map((link) => saveLink(library, { ...link, origin: 'manual' }))));
  }

  return (
    <TextSheet
      key={copied}
      title="Paste link"
      label="Web address"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      initial={copied}
      onChange={() => (hasTyped.current = true)}
      save={save}
      onClose={onClose}
    />
  );
}
