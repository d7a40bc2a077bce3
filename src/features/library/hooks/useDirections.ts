import { useAdapters } from '@/adapters/context';
import {
  buildAppUrl,
  buildFallbackUrl,
  buildWebUrl,
  type Destination,
  findInstalledMapApps,
  type MapApp,
  type TravelMode,
} from '@/domain/directions';
import { useOpenWebUrl } from '@/hooks/useOpenWebUrl';
import { useFormatters } from '@/i18n/useFormatters';

import { type SheetItem, useSheetItem } from './useSheetItem';

export interface DirectionsRequest {
  destination: Destination;
  /** The destination's name in the interface language. */
  label: string;
  defaultMode: TravelMode;
}

export interface Directions {
  picker: SheetItem<DirectionsRequest & { installedApps: MapApp[] }>;
  /** Shows the picker, or opens the web fallback when no map app is installed. */
  requestDirections: (request: DirectionsRequest) => Promise<void>;
  openMapApp: (app: MapApp, mode: TravelMode) => void;
}

export function useDirections(): Directions {
  const { linking } = useAdapters();
  const { language } = useFormatters();
  const openWebUrl = useOpenWebUrl();
  const picker: Directions['picker'] = useSheetItem();

  async function requestDirections(request: DirectionsRequest): Promise<void> {
    const installedApps = await findInstalledMapApps(linking.canOpenUrl);
    if (installedApps.length > 0) {
      picker.open({ ...request, installedApps });
    } else {
      openWebUrl(buildFallbackUrl(request.destination, language));
    }
  }

  function openMapApp(app: MapApp, mode: TravelMode): void {
    if (!picker.item) {
      return;
    }
    const { destination, installedApps } = picker.item;
    const openInBrowser = (): void =>
      openWebUrl(buildWebUrl(app, destination) ?? buildFallbackUrl(destination, language));

    picker.close();
    if (installedApps.includes(app)) {
      linking.openUrl(buildAppUrl(app, destination, mode)).catch(openInBrowser);
    } else {
      openInBrowser();
    }
  }

  return { picker, requestDirections, openMapApp };
}
