import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetText(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).text();
}
