import {clsx} from 'clsx';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {DISC_LOOK} from '../Button/looks';
import {Icon} from '../Icon/Icon';
import {ChevronBack} from '../Icon/marks';
import {WindowTitle} from './WindowTitle';

interface Props extends PropsWithChildren {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** The address of the page above this one. */
  back?: string;
}

export function Page({title, description, actions, back, children}: Props) {
  const {t} = useTranslation();
  return (
    <div className="flex flex-col gap-4">
      <WindowTitle title={title} />
      <div className="flex flex-wrap items-center gap-x-4 gap-y-3 pb-1">
        {back && (
          <Link
            to={back}
            aria-label={t('common.back')}
            className={clsx(DISC_LOOK, 'border border-outline')}>
            <Icon glyph={ChevronBack} mirrored />
          </Link>
        )}
        <div className="min-w-0 flex-1 basis-56">
          <h1 className="text-figure">{title}</h1>
          {description && (
            <p className="mt-1 font-normal text-ink-soft">{description}</p>
          )}
        </div>
        {actions && (
          <div className="flex flex-wrap items-center gap-2">{actions}</div>
        )}
      </div>
      {children}
    </div>
  );
}
