import type { Spot } from '@/core/api/types';
import { computeDistanceMeters, type Coordinate } from '@/shared/geography';

// Spot names are Portuguese in every app language.
const nameCollator = new Intl.Collator('pt');

export function sortByName(spots: Spot[]): Spot[] {
  return [...spots].sort((first, second) => nameCollator.compare(first.name, second.name));
}

export function sortByDistance<Item extends Coordinate>(items: Item[], origin: Coordinate): Item[] {
  return items
    .map((item) => ({ item, distance: computeDistanceMeters(origin, item) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ item }) => item);
}
