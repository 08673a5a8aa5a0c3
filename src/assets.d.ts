declare module "*.ttf" {
  /** Metro's identifier of the bundled file. */
  const assetId: number;
  export default assetId;
}
