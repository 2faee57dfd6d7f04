import type {Desk} from './desk';

/** Chooses a CSV file that holds these lines. */
export async function chooseFile(
  desk: Desk,
  lines: string[],
  buttonKey = 'import.drop.choose',
) {
  const [chooser] = await Promise.all([
    desk.page.waitForEvent('filechooser'),
    desk.tap(buttonKey),
  ]);
  await chooser.setFiles({
    name: 'liste.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

/** A list of the sample complex's fitness members, from their names and birth dates. */
export function memberList(
  ...people: [fullName: string, birthDate: string, plan?: string][]
) {
  return [
    'Adhérents 2027',
    'Nom complet;Date de naissance;Centre;Activité;Formule;Date de début',
    ...people.map(
      ([fullName, birthDate, plan = 'Formule annuelle']) =>
        `${fullName};${birthDate};Complexe sportif Al Boustane;Remise en forme;${plan};15/02/2027`,
    ),
  ];
}

export const faultyList = memberList(
  ['Hind Mernissi', '03/04/1995'],
  ['Omar Mernissi', '31/02/1990'],
  ['Sara Mernissi', '12/11/2001', 'Formule dorée'],
);
