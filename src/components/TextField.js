import noop from 'lodash/noop';
import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useIsTextLarge } from '../hooks/useTextScale';
import { FIELD_PADDING, FieldFrame, FieldLabel } from './FieldFrame';
import { Input } from './Input';
import { addBreakPoints, removeBreakPoints } from './Text';

const LITERAL_TEXT = { autoCapitalize: 'none', autoCorrect: false, isLeftToRight: true };

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...LITERAL_TEXT, inputMode: 'email' },
  phone: { ...LITERAL_TEXT, inputMode: 'tel' },
  url: { ...LITERAL_TEXT, inputMode: 'url' },
  code: { ...LITERAL_TEXT, inputMode: 'numeric', autoComplete: 'one-time-code' },
};

/** Input props that wrap a single-line value where it would be clipped, and keep line breaks out. */
function useWrappingProps(
  { value, onChangeText, onSubmitEditing, submitBehavior = 'blurAndSubmit' },
  { kind, isFocused },
) {
  const isTextLarge = useIsTextLarge();
  const isNarrowLayout = useIsNarrowLayout();
  if (!isTextLarge && !isNarrowLayout) return null;
  // During editing, the cursor would stop at each invisible break point.
  const hasBreakPoints = isTextLarge && !isFocused && ['email', 'url'].includes(kind);
  return {
    value: hasBreakPoints ? addBreakPoints(value) : value,
    multiline: true,
    scrollEnabled: false,
    submitBehavior,
    // Without this handler, react-native-web inserts a line break on Enter.
    onSubmitEditing: onSubmitEditing ?? noop,
    onChangeText: (text) => onChangeText(removeBreakPoints(text.replace(/[\r\n]+/g, ' '))),
  };
}

/** `kind` chooses the keyboard; `trailing` sits at the end of the field. Other props go to the input. */
export function TextField({
  ref,
  label,
  kind = 'text',
  error,
  hint,
  trailing,
  isBorderless,
  multiline,
  valueWeight = multiline ? 500 : 600,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const wrappingProps = useWrappingProps(inputProps, { kind, isFocused });
  useImperativeHandle(ref, () => inputRef.current);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      error={error}
      hint={hint}
      isFocused={isFocused}
      isBorderless={isBorderless}
      style={style}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.content}
      >
        <FieldLabel aria-hidden>{label}</FieldLabel>
        <Input
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          weight={inputProps.value ? valueWeight : 500}
          // iOS does not scroll a multi-line input above the keyboard while it can scroll by itself.
          scrollEnabled={multiline ? false : undefined}
          multiline={multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={inputStyle}
          {...KINDS[kind]}
          {...inputProps}
          {...(!multiline && kind !== 'code' && wrappingProps)}
        />
      </Pressable>
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ content: { ...FIELD_PADDING, flex: 1, cursor: 'auto' } });
