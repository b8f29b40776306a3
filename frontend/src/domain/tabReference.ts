import { z } from 'zod';

/** What the phone keeps of a tab beside its unsent work, in case the tab closes or is rejected. */
export const tabReferenceSchema = z.object({
  id: z.string(),
  tableId: z.string(),
  tableLabel: z.string(),
  guests: z.number(),
  customerName: z.string().nullable(),
  allergyNote: z.string().nullable(),
});

export type TabReference = z.infer<typeof tabReferenceSchema>;

/** Drops the other fields of a whole tab. */
export function createTabReference(tab: TabReference): TabReference {
  return tabReferenceSchema.parse(tab);
}
