import { PANEL, POSTER_WIDTH } from '@metwell/core/events/sharing/layOutPoster';
import { createSceneBuilder } from '@metwell/core/globe/scene';
import { GLOBE_COLORS } from '@metwell/core/globe/style';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { GlobeScene } from '../globe/GlobeScene';

const LINE_HEIGHT_EM = 1.6;
const BASELINE_EM = 1.15;

function PosterText({ text, x, y, size, isBold, color, maxWidth }) {
  const style = {
    position: 'absolute',
    top: y - size * BASELINE_EM,
    width: maxWidth,
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_EM,
    transform: [{ translateX: x - POSTER_WIDTH / 2 }],
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      align="center"
      weight={isBold ? 700 : 500}
      color={color}
      style={style}
    >
      {text}
    </Text>
  );
}

/** The image that the server draws from the same `layout`, scaled to `height` points. */
export function Poster({ events, layout, view, focusedEvent, height }) {
  const scale = height / layout.height;
  const scene = createSceneBuilder(events, layout.globeSize, { focusedEvent })(view);
  return (
    <View
      accessible
      role="img"
      aria-label={layout.texts.map(({ text }) => text).join(' ')}
      style={[styles.frame, { width: POSTER_WIDTH * scale, height }]}
    >
      <View aria-hidden style={[styles.content, { height: layout.height, transform: [{ scale }] }]}>
        <View style={{ marginTop: layout.globeY }}>
          <GlobeScene scene={scene} />
        </View>
        <View style={[styles.panel, { top: layout.panelY }]} />
        {layout.texts.map((text, index) => (
          <PosterText key={index} {...text} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: GLOBE_COLORS.background,
  },
  content: { width: POSTER_WIDTH, alignItems: 'center' },
  panel: {
    position: 'absolute',
    width: PANEL.width,
    height: PANEL.height,
    borderRadius: PANEL.radius,
    backgroundColor: PANEL.color,
  },
});
