import { phoneState } from '../support/phone';

export const clipboard = phoneState(() => ({ text: '', options: {}, refusesPaste: false }));

export default {
  getStringAsync: async () => (clipboard.refusesPaste ? '' : clipboard.text),
  setStringAsync: async (text: string, options: object) => !!Object.assign(clipboard, { text, options }),
};
