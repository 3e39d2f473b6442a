/** Offers the browser's share sheet. Many have none, and the rest refuse when the tap was too long ago. */
export async function webShare(data: ShareData): Promise<'shared' | 'cancelled' | 'unavailable'> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return 'unavailable';
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : 'unavailable';
  }
}
