import {useSuspenseQueries} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Outlet, ScrollRestoration, useNavigation} from 'react-router';
import {buttonLook} from '../../components/Button/looks';
import {Glows} from '../../components/Page/Glows';
import {meQuery, networkQuery, workplacesQuery} from '../../utils/query/frame';
import {AccountMenu} from './AccountMenu';
import {FacilitySwitch} from './FacilitySwitch';
import {LeavePrompt} from './LeavePrompt';
import {SideNavigation} from './SideNavigation';
import {SideSheet} from './SideSheet';

export function Frame() {
  useSuspenseQueries({queries: [meQuery, workplacesQuery, networkQuery]});
  const {t} = useTranslation();
  const isTurning = useNavigation().state === 'loading';
  return (
    <div className="relative isolate flex min-h-dvh">
      <Glows />
      <a
        href="#page"
        className={buttonLook(
          'primary',
          'fixed -top-20 start-4 z-50 focus:top-4',
        )}>
        {t('frame.skip')}
      </a>
      {isTurning && (
        <div className="fixed inset-x-0 top-0 z-50 h-1 bg-violet motion-safe:animate-pulse" />
      )}
      <div className="sticky top-0 h-dvh w-64 shrink-0 p-4 pe-0 max-lg:hidden print:hidden">
        <div className="surface h-full overflow-y-auto">
          <SideNavigation />
        </div>
      </div>
      <div className="mx-auto flex min-w-0 max-w-7xl flex-1 flex-col gap-6 px-4 pb-10 pt-4 sm:px-8 lg:pt-6">
        <header className="flex items-center gap-2 print:hidden">
          <SideSheet />
          <div className="min-w-0 flex-1">
            <FacilitySwitch />
          </div>
          <AccountMenu />
        </header>
        <main id="page" tabIndex={-1} className="flex-1 outline-none">
          <Outlet />
        </main>
      </div>
      <LeavePrompt />
      <ScrollRestoration />
    </div>
  );
}
