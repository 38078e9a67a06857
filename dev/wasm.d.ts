declare module '*.wasm' {
  /** Metro's reference to the asset, for `Asset.fromModule`. */
  const asset: string;
  export default asset;
}
