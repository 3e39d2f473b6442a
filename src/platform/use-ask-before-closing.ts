/** While `isWanted`, a browser asks before its tab is closed or reloaded. A phone lets no app ask. */
export const useAskBeforeClosing: (isWanted: boolean) => void = () => {};
