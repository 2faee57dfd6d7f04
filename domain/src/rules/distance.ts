const EARTH_RADIUS_KM = 6371;

export interface Coordinates {
  lat: number;
  lng: number;
}

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

export function kilometresBetween(a: Coordinates, b: Coordinates): number {
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}
