import {PASSWORD_PAGE} from '@douz/domain/contracts/staff';
import {createBrowserRouter} from 'react-router';
import {ForgottenPasswordPage} from '../pages/auth/ForgottenPasswordPage';
import {SetPasswordPage} from '../pages/auth/SetPasswordPage';
import {BrokenPage} from '../pages/fallback/BrokenPage';
import {MissingPage} from '../pages/fallback/MissingPage';
import {Splash} from '../pages/fallback/Splash';
import {HomeRedirect} from './HomeRedirect';
import {SectionGuard} from './SectionGuard';
import {sections} from './sections';
import {SessionGuard} from './SessionGuard';

const pages = [
  {index: true, Component: HomeRedirect},
  ...sections.map(section => ({
    path: section.name,
    element: <SectionGuard section={section} />,
    children: section.routes,
  })),
  {path: '*', Component: MissingPage},
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: BrokenPage,
      HydrateFallback: Splash,
      children: [
        {path: PASSWORD_PAGE, Component: SetPasswordPage},
        {path: '/forgotten-password', Component: ForgottenPasswordPage},
        {
          Component: SessionGuard,
          // A page that breaks leaves the navigation standing.
          children: [{ErrorBoundary: BrokenPage, children: pages}],
        },
      ],
    },
  ],
  {basename: import.meta.env.BASE_URL},
);
