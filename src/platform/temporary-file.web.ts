import type * as Phone from './temporary-file';
import { clearSpools, createSpool } from './web/spool';

export const createTemporaryFile: typeof Phone.createTemporaryFile = (details) => {
  const spool = createSpool(details);
  let uri = '';

  return Promise.resolve({
    write: (bytes) => spool.write(bytes),

    async finish() {
      uri = URL.createObjectURL(await spool.finish());
      return uri;
    },

    remove() {
      URL.revokeObjectURL(uri);
      return spool.remove();
    },
  });
};

export const clearTemporaryFiles: typeof Phone.clearTemporaryFiles = clearSpools;
