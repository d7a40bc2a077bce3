import type { Adapters } from '../types';
import { linking } from './linking';
import { location } from './location';
import { mail } from './mail';
import { NativeMapView } from './map/NativeMapView';
import { network } from './network';
import { sharing } from './sharing';
import { storage } from './storage';
import { systemUi } from './systemUi';

export const nativeAdapters: Adapters = {
  MapView: NativeMapView,
  linking,
  location,
  mail,
  network,
  sharing,
  storage,
  systemUi,
};
