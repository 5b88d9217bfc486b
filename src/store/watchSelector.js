/** Calls `onChange` with the selected value, now and after each change. Returns the function that stops it. */
export const watchSelector =
  (selector, onChange) =>
  (dispatch, getState, { subscribe }) => {
    let value = selector(getState());
    const unsubscribe = subscribe(() => {
      const nextValue = selector(getState());
      if (nextValue === value) return;
      value = nextValue;
      onChange(value);
    });
    onChange(value);
    return unsubscribe;
  };
