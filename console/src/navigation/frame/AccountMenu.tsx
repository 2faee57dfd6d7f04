import {themes} from '@douz/domain/contracts/account';
import {Key, Logout} from 'iconsax-reactjs';
import {useState} from 'react';
import {Button, Menu, MenuTrigger, Popover} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {Avatar} from '../../components/Avatar/Avatar';
import {MenuChoice} from '../../components/Menu/MenuChoice';
import {MenuRow} from '../../components/Menu/MenuRow';
import {languageOptions} from '../../i18n/languageOptions';
import {ChangePasswordDialog} from '../../pages/auth/ChangePasswordDialog';
import {usePreferences} from '../../store/preferences';
import {useChooseLanguage, useMe, useSignOut} from '../../utils/hooks/session';

export function AccountMenu() {
  const {t} = useTranslation();
  const {fullName, role} = useMe();
  const {language, theme} = usePreferences();
  const chooseLanguage = useChooseLanguage();
  const signOut = useSignOut();
  const navigate = useNavigate();
  const [isChangingPassword, setChangingPassword] = useState(false);

  function leave() {
    signOut();
    void navigate('/');
  }

  return (
    <>
      <MenuTrigger>
        <Button className="pressable flex items-center gap-3 rounded-full text-end sm:ps-4">
          <span className="max-w-56 max-sm:sr-only">
            <span className="sr-only">{t('frame.account')}</span>
            <span className="block truncate font-semibold">{fullName}</span>
            <span className="block text-small text-ink-soft">
              {t(`roles.${role}`)}
            </span>
          </span>
          <span className="rounded-full bg-gradient-to-br from-violet to-lime p-0.5">
            <span className="block rounded-full bg-page p-0.5">
              <Avatar name={fullName} size={40} />
            </span>
          </span>
        </Button>
        <Popover placement="bottom end" className="popover w-72">
          <Menu className="outline-none">
            <MenuChoice
              label={t('fields.language')}
              options={languageOptions}
              value={language}
              onChange={chooseLanguage}
            />
            <MenuChoice
              label={t('frame.theme')}
              options={themes.map(value => ({
                value,
                label: t(`frame.themes.${value}`),
              }))}
              value={theme}
              onChange={chosen => usePreferences.setState({theme: chosen})}
            />
            <MenuRow
              glyph={Key}
              label={t('auth.change.title')}
              onAction={() => setChangingPassword(true)}
            />
            <MenuRow
              destructive
              glyph={Logout}
              label={t('auth.signOut')}
              onAction={leave}
            />
          </Menu>
        </Popover>
      </MenuTrigger>
      {isChangingPassword && (
        <ChangePasswordDialog onClose={() => setChangingPassword(false)} />
      )}
    </>
  );
}
