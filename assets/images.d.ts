// Metro resolves an image import to its asset id.
declare module "*.png" {
  const assetId: number;
  export default assetId;
}
