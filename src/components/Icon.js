import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTheme } from '../theme/ThemeProvider';

const DIRECTIONAL_ICONS =
  /^(arrow-(left|right)|chevron-(left|right)|send|logout|reply|open-in-new)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** A decorative MaterialCommunityIcons glyph. Arrows mirror in a right-to-left layout. */
export function Icon({ name, size = 24, color = 'primary', style }) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={[isMirrored && MIRRORED, style]}
    />
  );
}
