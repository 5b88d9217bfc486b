import { addBridgesToLayout } from '@metwell/core/network/map/addBridgesToLayout';
import { buildMapScene } from '@metwell/core/network/map/buildMapScene';
import { computeMapLayout } from '@metwell/core/network/map/computeMapLayout';
import { getFittedViewport } from '@metwell/core/network/map/viewport';

import { renderOrbitImage } from '../../../renderers/reports/renderOrbitImage.js';

const FRAME = { width: 660, height: 440 };
const FONT_SIZE = 10;

export function buildOrbit({ network, bridges, locale, formatter }) {
  const { t, formatNumber, getSectorName } = formatter;
  const layout = addBridgesToLayout(computeMapLayout(network, 'sector'), bridges);
  const scene = buildMapScene(layout, {
    viewport: getFittedViewport(layout, FRAME),
    frame: FRAME,
    fontSize: FONT_SIZE,
    maxMarks: Infinity,
    getClusterName: ({ key }) => getSectorName(key) || t('labels.noSector'),
    formatCount: formatNumber,
  });
  const image = renderOrbitImage(scene, { frame: FRAME, locale });
  return {
    title: t('orbit.title'),
    caption: scene.isCollapsed ? t('charts.bySector') : t('orbit.caption'),
    aspectRatio: FRAME.width / FRAME.height,
    imageUrl: `data:image/jpeg;base64,${image.toString('base64')}`,
  };
}
