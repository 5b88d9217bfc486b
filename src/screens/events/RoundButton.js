import { IconButton } from '../../components/IconButton';
import { createStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

/** An icon button that floats over the globe or a map. */
export function RoundButton({ style, ...props }) {
  return <IconButton size={20} style={[useStyles().button, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  button: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
