/** The failures of editing and importing the catalogue. */
export const catalogueFailures = {
  name_taken: [422, 'This name is already in use.'],
  hours_overlap: [422, 'Two opening ranges of a day overlap or touch.'],
  hours_exclude_slots: [422, 'Some slots would fall outside these hours.'],
  bands_overlap: [422, 'Two age bands share an age.'],
  plan_sold: [
    422,
    'A sold plan keeps its activity, duration and slots a week.',
  ],
  slot_sold: [422, 'A sold slot keeps its activity, day and times.'],
  slot_exists: [422, 'This activity already has a slot that starts then.'],
  slot_outside_hours: [422, 'The slot is outside the opening hours.'],
  capacity_below_booked: [422, 'More seats than that are already taken.'],
  activity_mismatch: [422, 'A plan offers only slots of its own activity.'],
  activity_in_use: [422, 'Plans or slots use this activity.'],
  closure_over: [422, 'These days are already past.'],
  closures_overlap: [422, 'Another closure covers some of these days.'],
} as const;

export type CatalogueFailureCode = keyof typeof catalogueFailures;

export function isCatalogueFailure(code: string): code is CatalogueFailureCode {
  return code in catalogueFailures;
}
