import { copyText } from './clipboard';
import type * as Phone from './share-out';
import { webShare } from './web/web-share';

export const shareText: typeof Phone.shareText = async (text, title) => {
  const outcome = await webShare({ text, title });
  if (outcome !== 'unavailable') return outcome;
  await copyText(text);
  return 'copied';
};
