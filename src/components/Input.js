import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTheme } from '../theme/ThemeProvider';
import { getTextStyle } from './textStyles';

/**
 * Shows typed text at once. Inside a sheet, the owner's `value` arrives one render later, and
 * showing the old value meanwhile would move the cursor and break composed input.
 */
function useImmediateText(value) {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) setState({ value, text: value });
  return [state.text, (text) => setState({ value, text })];
}

/** A bare text input in the app's type and colours. */
export function Input({ value, onChangeText, weight, isLeftToRight, style, ...props }) {
  const { colors, isDark } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const [text, setText] = useImmediateText(value);
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = getTextStyle('body', text || props.placeholder, weight);

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // react-native-web does not know `submitBehavior`, and would insert a line break.
      blurOnSubmit={props.submitBehavior && props.multiline}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        textStyle,
        { color: colors.text, textAlign: isRightToLeft ? 'right' : 'left', minHeight: lineHeight },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        isLeftToRight && styles.leftToRight,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // `fieldSizing` makes a multi-line input grow with its text in a browser, as it does on a phone.
  input: {
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fieldSizing: 'content',
    textOverflow: 'ellipsis',
  },
  leftToRight: { writingDirection: 'ltr' },
});
