declare module '*.model' {
  const assetId: number;
  export default assetId;
}
