// modules/folder-access, for the bookmarks of the RNDocumentPicker stand-in.
export default { open: async (bookmark: string) => atob(bookmark) };
