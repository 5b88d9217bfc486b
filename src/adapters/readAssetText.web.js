import { Asset } from 'expo-asset';

export async function readAssetText(assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Asset request for ${uri} returned HTTP ${response.status}`);
  return response.text();
}
