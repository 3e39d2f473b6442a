/** One life of a sandboxed page. */
export interface PageHandle<ToPage> {
  send(message: ToPage): void;
}

/** A page built by scripts/sandboxed-page.mjs. It fills its parent, and messages travel as JSON. */
export interface SandboxedPageProps<ToPage, FromPage> {
  html: string;
  /** Names the page for screen readers. */
  label: string;
  /** Shown until the page has drawn itself. */
  backgroundColor: string;
  /**
   * The page listens and is empty. Called again with a new handle after the system killed the page, so
   * keep the handle in state and send from effects that depend on it.
   */
  onReady: (page: PageHandle<ToPage>) => void;
  onMessage: (message: FromPage) => void;
}
