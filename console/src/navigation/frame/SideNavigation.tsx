import {useTranslation} from 'react-i18next';
import {NavLink} from 'react-router';
import {Logo} from '../../assets/Logo';
import {Icon} from '../../components/Icon/Icon';
import {useMe} from '../../utils/hooks/session';
import {isOpenTo} from '../Section';
import {sections} from '../sections';
import {NetworkTime} from './NetworkTime';

export function SideNavigation({onNavigate}: {onNavigate?: () => void}) {
  const {t} = useTranslation();
  const {role} = useMe();
  return (
    <nav
      aria-label={t('frame.menu')}
      className="flex min-h-full flex-col gap-6 p-3">
      <Logo className="mx-3 mt-3 h-10 self-start" />
      <ul className="flex flex-1 flex-col gap-1">
        {sections
          .filter(section => isOpenTo(role, section))
          .map(({name, glyph}) => (
            <li key={name}>
              <NavLink
                to={`/${name}`}
                onClick={onNavigate}
                className="focus-ring flex min-h-12 items-center gap-3 rounded-full px-4 font-semibold text-ink-soft hover:bg-quiet active:opacity-70 aria-[current=page]:bg-action aria-[current=page]:text-on-action">
                <Icon glyph={glyph} size={22} />
                {t(`frame.sections.${name}`)}
              </NavLink>
            </li>
          ))}
      </ul>
      <NetworkTime />
    </nav>
  );
}
