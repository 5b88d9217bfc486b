import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const TILE_PATH_PATTERN = /(?:^|[\\/])(\d+)[\\/-](\d+)[\\/-](\d+)\.(?:pbf|mvt)(?:\.gz)?$/;
const MIN_STREET_ZOOM = 12;
const URL_ZOOM = 14;
const REQUEST_TIMEOUT_MS = 30_000;

function decompressTile(bytes) {
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  return isGzip ? gunzipSync(bytes) : bytes;
}

async function openDirectory(directory) {
  const filePaths = new Map();
  const zoomLevels = new Set();
  for (const relativePath of await readdir(directory, { recursive: true })) {
    const [, z, x, y] = relativePath.match(TILE_PATH_PATTERN) ?? [];
    if (Number(z) >= MIN_STREET_ZOOM) {
      filePaths.set(`${z}/${x}/${y}`, path.join(directory, relativePath));
      zoomLevels.add(Number(z));
    }
  }
  if (filePaths.size === 0) {
    throw new Error(`${directory} has no .pbf or .mvt tiles of zoom ${MIN_STREET_ZOOM} or higher`);
  }
  return {
    zoomLevels: [...zoomLevels].sort((a, b) => b - a),
    async readTile({ z, x, y }) {
      const filePath = filePaths.get(`${z}/${x}/${y}`);
      return filePath ? decompressTile(await readFile(filePath)) : null;
    },
  };
}

function openUrlTemplate(template) {
  if (!['{z}', '{x}', '{y}'].every((placeholder) => template.includes(placeholder))) {
    throw new Error('The URL template must contain {z}, {x} and {y}');
  }
  return {
    zoomLevels: [URL_ZOOM],
    async readTile({ z, x, y }) {
      const url = template.replace('{z}', z).replace('{x}', x).replace('{y}', y);
      const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      if (response.status === 404) return null;
      // The URL may hold an API key, so the message names only the tile.
      if (!response.ok) throw new Error(`Tile ${z}/${x}/${y} returned HTTP ${response.status}`);
      return decompressTile(Buffer.from(await response.arrayBuffer()));
    },
  };
}

/**
 * Opens a directory or a URL template as `{ zoomLevels, readTile({ z, x, y }) }`. `zoomLevels` is
 * in descending order; `readTile` resolves to uncompressed bytes, or null for a missing tile.
 */
export async function openTileSource(source) {
  return /^https?:\/\//.test(source) ? openUrlTemplate(source) : openDirectory(source);
}
