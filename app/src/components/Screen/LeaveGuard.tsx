import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../Sheet/ConfirmSheet';

/** Asks before the back button or a swipe loses what was typed. */
export function LeaveGuard({when}: {when: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(when, ({data}) => setHeldBack(data.action));

  // A screen that saves and leaves in one go is held until its next render.
  useEffect(() => {
    if (heldBack && !when) {
      navigation.dispatch(heldBack);
    }
  }, [heldBack, navigation, when]);

  return (
    <ConfirmSheet
      destructive
      open={when && heldBack !== undefined}
      onClose={() => setHeldBack(undefined)}
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.discard')}
      cancelLabel={t('common.leave.stay')}
      onConfirm={() => heldBack && navigation.dispatch(heldBack)}
    />
  );
}
