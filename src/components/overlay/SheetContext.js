import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

export function useIsInSheet() {
  return useContext(SheetContext) !== null;
}
