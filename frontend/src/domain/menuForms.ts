import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { MenuItem, OptionGroup, Schemas } from '../api/types';
import { createPriceRule, createTextRule } from './fieldRules';
import { MAX_ITEM_NAME_LENGTH } from './limits';

/** A form's input has the typed text instead of the price. */
type WithPriceText<Values> = Omit<Values, 'priceCents'> & { priceCents: string };

export type ItemValues = Omit<MenuItem, 'id' | 'categoryId' | 'recentNotes'> & {
  /** `id` is null for a category that saving the item creates. */
  category: { id: string | null; name: string };
};
export type ItemInput = WithPriceText<ItemValues>;

export type GroupValues = Required<Schemas['OptionGroupRequest']>;
export type GroupInput = Omit<GroupValues, 'choices'> & {
  choices: { id: string | null; name: string; priceCents: string }[];
};

export const EMPTY_CHOICE = { id: null, name: '', priceCents: '' };

export const menuNameRule = createTextRule(MAX_ITEM_NAME_LENGTH);

export function createItemSchema(currencyDecimals: number): z.ZodType<ItemValues, ItemInput> {
  return z.object({
    name: menuNameRule,
    priceCents: createPriceRule(currencyDecimals),
    category: z.object({ id: z.string().nullable(), name: menuNameRule }),
    active: z.boolean(),
    soldOut: z.boolean(),
    printToKitchen: z.boolean(),
    optionGroupIds: z.array(z.string()),
  });
}

export function createItemInput(
  item: MenuItem | undefined,
  category: ItemInput['category'],
  currencyDecimals: number,
): ItemInput {
  return {
    name: item?.name ?? '',
    priceCents: item ? formatPriceInput(item.priceCents, currencyDecimals) : '',
    category: { id: category.id, name: category.name },
    active: item?.active ?? true,
    soldOut: item?.soldOut ?? false,
    printToKitchen: item?.printToKitchen ?? true,
    optionGroupIds: item?.optionGroupIds ?? [],
  };
}

/** Omits the unchanged fields, so that saving keeps what another member changed meanwhile. */
export function getChangedFields(
  item: MenuItem,
  fields: Schemas['UpdateItemRequest'],
): Schemas['UpdateItemRequest'] {
  const originalValues: Record<string, unknown> = item;
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !shallow(value, originalValues[name])),
  );
}

export function createGroupSchema(currencyDecimals: number): z.ZodType<GroupValues, GroupInput> {
  const surchargeRule = z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createPriceRule(currencyDecimals));
  return z.object({
    name: menuNameRule,
    isRequired: z.boolean(),
    allowsMultiple: z.boolean(),
    choices: z.array(
      z.object({ id: z.string().nullable(), name: menuNameRule, priceCents: surchargeRule }),
    ),
  });
}

export function createGroupInput(
  group: OptionGroup | undefined,
  currencyDecimals: number,
): GroupInput {
  if (!group)
    return { name: '', isRequired: false, allowsMultiple: false, choices: [EMPTY_CHOICE] };
  const { name, isRequired, allowsMultiple } = group;
  const choices = group.choices.map((choice) => ({
    ...choice,
    priceCents: choice.priceCents > 0 ? formatPriceInput(choice.priceCents, currencyDecimals) : '',
  }));
  return { name, isRequired, allowsMultiple, choices };
}

function formatPriceInput(cents: number, currencyDecimals: number): string {
  return (cents / 10 ** currencyDecimals).toFixed(currencyDecimals);
}
