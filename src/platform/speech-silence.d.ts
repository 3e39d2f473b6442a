declare module '*.wav' {
  /** Metro's number for the asset. */
  const asset: number;
  export default asset;
}
