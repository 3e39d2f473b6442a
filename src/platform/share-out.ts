import { Share } from 'react-native';

/** `copied` means that a browser has no share sheet, so the screen should say where the text went. */
export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

export async function shareText(text: string, title?: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text, title }, { subject: title });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
