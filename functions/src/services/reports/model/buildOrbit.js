import { addBridgesToLayout } from '@metwell/core/network/map/addBridgesToLayout';
import { buildMapScene } from '@metwell/core/network/map/buildMapScene';
import { computeMapLayout } from '@metwell/core/network/map/computeMapLayout';
import { getDefaultClusterBy } from '@metwell/core/network/map/getDefaultClusterBy';
import { getFittedViewport } from '@metwell/core/network/map/viewport';

import { renderOrbitImage } from '../../../renderers/reports/renderOrbitImage.js';

const FRAME = { width: 660, height: 490 };
const FONT_SIZE = 10;
/** A larger network is drawn as clusters with their counts, which leaves space for all names. */
const MAX_MARKS = 400;

export function buildOrbit({ network, bridges, locale, formatter }) {
  const { t, formatNumber, getSectorName } = formatter;
  const clusterBy = getDefaultClusterBy(network);

  function getClusterName({ key, nodes }) {
    if (!key) return t(`orbit.unassigned.${clusterBy}`);
    return clusterBy === 'sector' ? getSectorName(key) : nodes[0].contact.company;
  }

  const layout = addBridgesToLayout(computeMapLayout(network, clusterBy), bridges);
  const scene = buildMapScene(layout, {
    viewport: getFittedViewport(layout, FRAME),
    frame: FRAME,
    fontSize: FONT_SIZE,
    maxMarks: MAX_MARKS,
    getClusterName,
    formatCount: formatNumber,
  });
  const image = renderOrbitImage(scene, { frame: FRAME, locale });
  return {
    title: t('orbit.title'),
    caption: t(scene.isCollapsed ? 'orbit.countsCaption' : 'orbit.dotsCaption', {
      circles: t(`orbit.circles.${clusterBy}`),
    }),
    aspectRatio: FRAME.width / FRAME.height,
    imageUrl: `data:image/jpeg;base64,${image.toString('base64')}`,
  };
}
