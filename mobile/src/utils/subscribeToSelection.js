/** Calls `listener` with the result of `selector` whenever that changes in the zustand `store`. */
export function subscribeToSelection(store, selector, listener) {
  return store.subscribe((state, previousState) => {
    if (selector(state) !== selector(previousState)) listener(selector(state));
  });
}
