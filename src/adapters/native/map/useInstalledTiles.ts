import { useEffect, useMemo, useState } from 'react';

import type { ColorScheme } from '@/themes/palettes';

import { findInstalledTiles, installTiles } from './tileInstaller';

export type InstalledTiles = {
  colorScheme: ColorScheme;
  /** Undefined when the installation failed, as it does on a full disk. */
  directoryUri?: string;
};

/** Returns undefined while the tiles are being unpacked. The next mount retries a failure. */
export function useInstalledTiles(colorScheme: ColorScheme): InstalledTiles | undefined {
  const existingUri = useMemo(() => findInstalledTiles(colorScheme), [colorScheme]);
  const [result, setResult] = useState<InstalledTiles>();

  useEffect(() => {
    if (existingUri !== undefined) {
      return;
    }
    let isCurrent = true;
    void installTiles(colorScheme)
      .catch((error: unknown) => {
        console.warn(`Could not install the ${colorScheme} map tiles`, error);
        return undefined;
      })
      .then((directoryUri) => isCurrent && setResult({ colorScheme, directoryUri }));
    return () => {
      isCurrent = false;
    };
  }, [colorScheme, existingUri]);

  if (existingUri !== undefined) {
    return { colorScheme, directoryUri: existingUri };
  }
  return result?.colorScheme === colorScheme ? result : undefined;
}
