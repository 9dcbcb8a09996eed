import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

/** Subscribes to the state of the store `name`, or to the part that `selector` returns. */
export function useStoreState(name, selector) {
  return useStore(useStores().byName[name], selector);
}

/**
 * Returns every store's state as it was when the component mounted. A form reads this, so that it
 * does not react to its own save or deletion during its exit animation.
 */
export function useInitialStates() {
  const [states] = useState(useStores().getStates);
  return states;
}
