/** The failures of editing and importing the catalogue. */
export const catalogueFailures = {
  bands_overlap: [422, 'Two age bands share an age.'],
} as const;
