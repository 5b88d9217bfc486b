/** The `queryFn` of an endpoint whose data is the result of the thunk `createThunk(argument)`. */
export function createThunkQuery(createThunk) {
  return (argument, { dispatch }, extraOptions, baseQuery) =>
    baseQuery(() => dispatch(createThunk(argument)));
}
