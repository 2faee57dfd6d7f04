import {useSignedIn} from '@douz/app/src/store/session';
import {capitalised} from '@douz/domain/format/dates';
import type {PropsWithChildren} from 'react';
import {
  familyHolder,
  largeFamilyHolder,
  SAMPLE_PASSWORD,
  unlinkedRegistration,
} from '../sample/logins';
import {PROMO_CODE} from '../sample/network';
import {team} from '../sample/staff';
import {Copyable} from './Copyable';
import {useAction} from './queries';
import {Tool} from './Tool';

const HOLDERS = {
  'Family of five': familyHolder,
  'Family of eight': largeFamilyHolder,
};

function Sample({
  label,
  text,
  children,
}: PropsWithChildren<{label: string; text: string}>) {
  return (
    <div className="line">
      <span className="soft">{label}</span>
      <Copyable text={text} />
      {children}
    </div>
  );
}

export function SamplesTool({withStaff}: {withStaff: boolean}) {
  const isSignedIn = useSignedIn();
  const {mutate: run, error} = useAction();

  return (
    <Tool title="Test logins and samples" error={error}>
      {Object.entries(HOLDERS).map(([label, login]) => (
        <Sample key={label} label={label} text={login.email}>
          {!isSignedIn && (
            <button
              type="button"
              className="main"
              aria-label={`Use ${login.email}`}
              onClick={() => run(() => window.douz.signIn(login))}>
              Use
            </button>
          )}
        </Sample>
      ))}
      {withStaff &&
        team.map(({role, email}) => (
          <Sample key={role} label={capitalised(role)} text={email} />
        ))}
      <Sample label="Every password" text={SAMPLE_PASSWORD} />
      <hr />
      <Sample label="Reference to link" text={unlinkedRegistration.reference} />
      <Sample label="Its birth date" text={unlinkedRegistration.birthDate} />
      <Sample label="25% promo code" text={PROMO_CODE} />
    </Tool>
  );
}
