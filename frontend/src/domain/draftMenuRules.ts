import type { LineOption, Menu, OptionGroup } from '../api/types';
import type { DraftLine } from './drafts';
import { findMenuItem, getCategoryIndex, listOptionGroups } from './menu';

type LineProblem = 'soldOut' | 'offMenu' | 'optionsChanged';

/** Returns why `line` cannot be ordered from the current menu, or null if it can. */
export function findLineProblem(menu: Menu, line: DraftLine): LineProblem | null {
  if (line.menuItemId === null) return null;
  const item = findMenuItem(menu, line.menuItemId);
  if (!item?.active) return 'offMenu';
  if (item.soldOut) return 'soldOut';

  const groups = listOptionGroups(menu, item);
  const hasRemovedChoice = line.options.some((option) => !findChoice(groups, option.id));
  return hasRemovedChoice || findMissingGroup(groups, line.options) ? 'optionsChanged' : null;
}

/** Returns `line` with the names and prices that the server will snapshot. */
export function repriceDraftLine(menu: Menu, line: DraftLine): DraftLine {
  const item = findMenuItem(menu, line.menuItemId);
  if (!item) return line;
  return {
    ...line,
    name: item.name,
    basePriceCents: item.priceCents,
    printToKitchen: item.printToKitchen,
    options: line.options.map((option) => findChoice(menu.optionGroups, option.id) ?? option),
  };
}

/** Returns the lines as the server will store them: at current prices, in menu category order. */
export function prepareRoundLines(menu: Menu, lines: DraftLine[]): DraftLine[] {
  return lines
    .map((line) => repriceDraftLine(menu, line))
    .sort(
      (first, second) =>
        getCategoryIndex(menu, first.menuItemId) - getCategoryIndex(menu, second.menuItemId),
    );
}

/** Returns the first required group of which `options` has no choice. */
export function findMissingGroup(
  groups: OptionGroup[],
  options: LineOption[],
): OptionGroup | undefined {
  return groups.find(
    (group) => group.isRequired && !options.some((option) => findChoice([group], option.id)),
  );
}

/** Returns the selection, in menu order, after a tap on the choice `choiceId`. */
export function toggleChoice(
  groups: OptionGroup[],
  options: LineOption[],
  choiceId: string,
): LineOption[] {
  const selectedIds = new Set(options.map((option) => option.id));
  return groups.flatMap((group) => {
    const isExclusiveTap = !group.allowsMultiple && findChoice([group], choiceId) !== undefined;
    return group.choices.filter((choice) => {
      if (choice.id !== choiceId) return selectedIds.has(choice.id) && !isExclusiveTap;
      return !selectedIds.has(choice.id) || (isExclusiveTap && group.isRequired);
    });
  });
}

export function findChoice(groups: OptionGroup[], choiceId: string): LineOption | undefined {
  return groups.flatMap((group) => group.choices).find((choice) => choice.id === choiceId);
}
