import { Text as NativeText } from 'react-native';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTheme } from '../theme/ThemeProvider';
import { getTextStyle, TEXT_ALIGNMENTS } from './textStyles';

// Hebrew and Arabic.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u06FF]/;
const ZERO_WIDTH_SPACE = '\u200b';

/** Keeps a phone number, e-mail address or link in its own order inside a right-to-left layout. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Lets an e-mail address or link wrap before each `@` and `.`. */
export function addBreakPoints(address) {
  return address.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}

export function removeBreakPoints(text) {
  return text.replaceAll(ZERO_WIDTH_SPACE, '');
}

/** Prepares an e-mail address or link for display on a line of its own. */
export function formatAddress(address) {
  return isolateLeftToRight(addBreakPoints(address));
}

/** `variant` is a key of `TEXT_VARIANTS`; `color` is a theme colour's name or a colour value. */
export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  weight,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  // Otherwise a sentence that starts with a Latin name would take its direction from that name.
  const isRightToLeftText =
    useIsRightToLeft() && typeof children === 'string' && RIGHT_TO_LEFT_LETTER.test(children);
  const baseStyle = {
    ...getTextStyle(variant, children, weight, props.maxFontSizeMultiplier),
    color: colors[color] ?? color,
    textAlign: TEXT_ALIGNMENTS[align],
    ...(isRightToLeftText && { writingDirection: 'rtl' }),
  };
  return (
    <NativeText style={[baseStyle, style]} {...props}>
      {children}
    </NativeText>
  );
}
