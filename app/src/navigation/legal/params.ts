export type LegalParams = {
  Terms: undefined;
  Privacy: undefined;
};
