import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {DoorwayArt} from '../../assets/DoorwayArt';
import {Logo} from '../../assets/Logo';
import {Chips} from '../../components/Choice/Chips';
import {Glows} from '../../components/Page/Glows';
import {WindowTitle} from '../../components/Page/WindowTitle';
import {languageOptions} from '../../i18n/languageOptions';
import {useLanguage} from '../../i18n/useLanguage';
import {useChooseLanguage} from '../../utils/hooks/session';

interface Props extends PropsWithChildren {
  title: string;
  description?: string;
}

/** The frame of the pages that need no session. */
export function Doorway({title, description, children}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const chooseLanguage = useChooseLanguage();
  return (
    <main className="relative isolate grid min-h-dvh grid-cols-1 p-4 lg:grid-cols-2">
      <WindowTitle title={title} />
      <Glows />
      <div className="mx-auto flex w-full max-w-sm flex-col justify-between gap-8 px-1 py-6">
        <Logo className="h-11 self-start" />
        <div className="flex flex-col gap-6">
          <div>
            <h1 className="text-figure">{title}</h1>
            {description && (
              <p className="mt-1 font-normal text-ink-soft">{description}</p>
            )}
          </div>
          {children}
        </div>
        <Chips
          label={t('fields.language')}
          options={languageOptions}
          value={language}
          onChange={chooseLanguage}
          className="justify-center"
        />
      </div>
      <div className="surface flex flex-col items-center justify-center gap-8 p-12 text-center max-lg:hidden">
        <DoorwayArt className="w-full max-w-md" />
        <div className="max-w-sm">
          <p className="text-heading">{t('auth.motto')}</p>
          <p className="mt-2 font-normal text-ink-soft">{t('auth.purpose')}</p>
        </div>
      </div>
    </main>
  );
}
