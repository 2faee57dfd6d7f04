/** The row of a statement that always returns one, such as a plain insert. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) {
    throw new Error('The statement returned no row.');
  }
  return row;
}
