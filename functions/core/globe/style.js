/** The globe looks the same in both themes and in every shared format. Lengths are in pixels. */
export const GLOBE_COLORS = {
  background: '#0F1630',
  halo: 'rgba(96, 116, 196, 0.2)',
  oceanCenter: '#2F4390',
  oceanEdge: '#141E4A',
  graticule: 'rgba(170, 185, 255, 0.14)',
  land: '#5468B4',
  marker: '#FF8099',
  markerGlow: 'rgba(255, 75, 110, 0.3)',
  label: '#FFFFFF',
  labelSecondary: '#AAB3D0',
};

export const GRATICULE_WIDTH = 0.6;
export const ROUTE_WIDTH = 1.4;
export const ROUTE_DASH = [3, 4];
export const MARKER_GLOW_WIDTH = 4;
export const MARKER_STROKE_WIDTH = 2;
export const LABEL_FONT_SIZE = 11;
