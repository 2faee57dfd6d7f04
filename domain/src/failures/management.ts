/** The failures of managing staff and money. */
export const managementFailures = {
  last_admin: [422, 'The network needs at least one administrator.'],
} as const;
