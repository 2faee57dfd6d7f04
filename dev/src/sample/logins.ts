export const SAMPLE_PASSWORD = 'douz-sample-2027';

/** A mother of three, with cards, visits, invoices and a subscription about to end. */
export const familyHolder = {
  email: 'salma@douz.test',
  password: SAMPLE_PASSWORD,
};

/** A family of eight, with long names. */
export const largeFamilyHolder = {
  email: 'abderrahmane@douz.test',
  password: SAMPLE_PASSWORD,
};

export const holders = [familyHolder, largeFamilyHolder];

/** Made on site, and linked to no account until someone does. */
export const unlinkedRegistration = {
  reference: 'REG-7K3M9QWA',
  fullName: 'Fatima Bennani',
  birthDate: '1958-04-12',
};
