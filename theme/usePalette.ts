import { createContext, useContext } from 'react';

import { type Palette, palettes, type Scheme, type SurfaceName } from './colours';

export const SchemeContext = createContext<Scheme>('light');

export const SurfaceContext = createContext<SurfaceName>('page');

/** The colours for the surface that the caller sits on, or for the one it names. */
export function usePalette(surface?: SurfaceName): Palette {
  const scheme = useContext(SchemeContext);
  const enclosing = useContext(SurfaceContext);
  return palettes[scheme][surface ?? enclosing];
}
