import type { Coordinates } from '@kerasma/shared';

/** Largest first: where map labels collide, the earlier one stays. */
export const TOWNS = {
  Heraklion: { lat: 35.3387, lng: 25.1332 },
  Chania: { lat: 35.5138, lng: 24.018 },
  Rethymno: { lat: 35.3667, lng: 24.4745 },
  'Agios Nikolaos': { lat: 35.19, lng: 25.7164 },
  Ierapetra: { lat: 35.0119, lng: 25.7423 },
  Sitia: { lat: 35.2078, lng: 26.1029 },
  Kissamos: { lat: 35.4945, lng: 23.6538 },
  Paleochora: { lat: 35.2306, lng: 23.6819 },
  'Chora Sfakion': { lat: 35.2017, lng: 24.1369 },
  Matala: { lat: 34.9951, lng: 24.7496 },
  Hersonissos: { lat: 35.3189, lng: 25.3886 },
  Plakias: { lat: 35.1912, lng: 24.3953 },
  Anogeia: { lat: 35.2906, lng: 24.8847 },
  Archanes: { lat: 35.2372, lng: 25.1597 },
  Elounda: { lat: 35.2622, lng: 25.7222 },
  Vamos: { lat: 35.4072, lng: 24.1983 },
  Spili: { lat: 35.2164, lng: 24.5361 },
  Zakros: { lat: 35.1133, lng: 26.2178 },
} satisfies Record<string, Coordinates>;
