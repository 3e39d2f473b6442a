/** The colour of the buttons. The library remembers what it last sent, so this outlives a test too. */
export const navigationBar = { style: '' };

export default {
  setStyle: async (style: string) => void (navigationBar.style = style),
  setHidden: async () => {},
};
