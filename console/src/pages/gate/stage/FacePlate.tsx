import type {Face} from '@douz/domain/contracts/gate';
import {Danger} from 'iconsax-reactjs';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar/Avatar';
import {Notice} from '../../../components/Notice/Notice';

/** Whom the guard should see in front of them. */
export function FacePlate({face, children}: PropsWithChildren<{face: Face}>) {
  const {t} = useTranslation();
  return (
    <div className="flex w-full max-w-3xl flex-col gap-4 rounded-3xl bg-sheet p-5 text-start text-ink">
      <div className="flex items-center gap-x-6 gap-y-3 max-sm:flex-col max-sm:text-center">
        <div className="*:!size-[clamp(9rem,min(30cqw,25vh),20rem)]">
          <Avatar name={face.fullName} photoUrl={face.photoUrl} size={180} />
        </div>
        <div className="flex min-w-0 flex-col gap-2">
          <p className="text-[clamp(1.25rem,3.8cqw,2.5rem)] font-bold leading-tight">
            <bdi>{face.fullName}</bdi>
          </p>
          <p className="text-figure text-violet-ink">
            {t('members.age', {count: face.age})}
          </p>
          {children}
        </div>
      </div>
      {face.identityChanged && (
        <Notice
          tone="warning"
          glyph={Danger}
          className="max-sm:order-first"
          title={t('gate.identityChanged.title')}>
          {t('gate.identityChanged.message')}
        </Notice>
      )}
    </div>
  );
}
