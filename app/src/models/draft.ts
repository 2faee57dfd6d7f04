export interface Draft {
  facilityId: string;
}
