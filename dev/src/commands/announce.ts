import {
  familyHolder,
  largeFamilyHolder,
  SAMPLE_PASSWORD,
} from '../sample/logins';

/** Prints where to go, then who can sign in. */
export function announce(
  where: string,
  staff: readonly {role: string; email: string}[] = [],
): void {
  const logins = Object.entries({
    family: familyHolder.email,
    'large family': largeFamilyHolder.email,
    ...Object.fromEntries(staff.map(({role, email}) => [role, email])),
    password: SAMPLE_PASSWORD,
  }).map(([who, login]) => `  ${who.padEnd(14)}${login}`);
  console.log(['', where, '', 'Test logins', ...logins, ''].join('\n'));
}
