export type TabParams = {
  Home: undefined;
  Facilities: undefined;
  Cards: undefined;
  Registrations: undefined;
  Profile: undefined;
};
