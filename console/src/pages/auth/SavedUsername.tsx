/** Tells a password manager whose password the form sets. */
export function SavedUsername({email}: {email: string}) {
  return <input hidden readOnly autoComplete="username" value={email} />;
}
