import type { Spot } from '@/core/api/types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Keeps the spots whose names contain every word of `query`, ignoring case and accents. */
export function searchSpots<Item extends Spot>(spots: Item[], query: string): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return spots;
  }
  return spots.filter((spot) => {
    const names = normalizeText(`${spot.name} ${spot.nameShort}`);
    return words.every((word) => names.includes(word));
  });
}
