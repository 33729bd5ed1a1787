declare module '*.mp3' {
  /** For `Asset.fromModule`. */
  const asset: number;
  export default asset;
}
