import type {Customer} from '../schemas';

/** The address on one line, or else the coordinates, or else null. */
export function destinationOf({
  address,
  lat,
  lng,
}: Pick<Customer, 'address' | 'lat' | 'lng'>): string | null {
  const oneLine = (address ?? '')
    .split(/[\r\n]+/)
    .map(line => line.replace(/\s+/g, ' ').replace(/^[ ,]+|[ ,]+$/g, ''))
    .filter(Boolean)
    .join(', ');
  if (oneLine) {
    return oneLine;
  }
  return lat === null || lng === null ? null : `${lat},${lng}`;
}

export function directionsLink(
  destination: string,
  os: 'android' | 'ios' | 'web',
): string {
  const base =
    os === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?daddr=';
  return base + encodeURIComponent(destination);
}
