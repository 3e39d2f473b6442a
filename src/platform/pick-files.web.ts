import type * as Phone from './pick-files';
import { fileSourceOf } from './web/file-source';

const MIME_TYPES = { images: 'image/*', video: 'video/*', audio: 'audio/*', pdf: 'application/pdf' };

// expo-document-picker would leave an object URL, and with it the file, alive for each pick.
export const pickFiles: typeof Phone.pickFiles = ({ multiple, types = [] }) => {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.multiple = multiple;
  input.accept = types.map((type) => MIME_TYPES[type]).join(',');
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], fileSourceOf));
      input.remove();
    };
    input.click();
  });
};

export const pickFromGallery: typeof Phone.pickFromGallery = () =>
  pickFiles({ multiple: true, types: ['images', 'video'] });

export const takeInterruptedPick: typeof Phone.takeInterruptedPick = () => Promise.resolve([]);
