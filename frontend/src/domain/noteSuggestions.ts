import type { MenuItem } from '../api/types';
import type { Floor } from './floor';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the item's recent notes, newest first. Open tabs have notes that the menu lacks yet. */
export function listNoteSuggestions(floor: Floor, item: MenuItem): string[] {
  const openTabNotes = floor.tables
    .flatMap((table) => table.tab?.lines ?? [])
    .filter((line) => line.menuItemId === item.id && line.note !== '')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((line) => line.note);
  return [...new Set([...openTabNotes, ...item.recentNotes])].slice(0, MAX_SUGGESTION_COUNT);
}
