import type {AppStore, RootState} from './createStore';

/** Calls `listener` with the selected value now and after each change. */
export function observeState<T>(
  store: AppStore,
  selectValue: (state: RootState) => T,
  listener: (value: T) => void,
): () => void {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      listener(nextValue);
    }
  });
  listener(currentValue);
  return unsubscribe;
}
