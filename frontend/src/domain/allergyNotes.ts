const ALLERGY_NOTE_SEPARATOR = '; ';

/** Joins the distinct parts of `notes`, so that no allergy is lost. */
export function joinAllergyNotes(notes: (string | null)[]): string {
  const parts = notes.flatMap((note) => (note ? note.split(ALLERGY_NOTE_SEPARATOR) : []));
  return [...new Set(parts)].join(ALLERGY_NOTE_SEPARATOR);
}
