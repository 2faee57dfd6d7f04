import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {LogoLockup} from '../../assets/Logo';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {EmptyState} from '../../components/State/EmptyState';
import {Dawn} from '../auth/Dawn';

interface Props extends PropsWithChildren {
  lead: string;
  footer: ReactNode;
}

export function LockFrame({lead, footer, children}: Props) {
  const {t} = useTranslation();
  return (
    <ScrollScreen
      backdrop={<Dawn />}
      header={
        <View className="items-center py-4">
          <LogoLockup />
        </View>
      }
      footer={footer}>
      <EmptyState
        art={<EmptyArt name="lock" width={children ? 120 : 220} />}
        title={t('lock.title')}
        message={lead}>
        {children}
      </EmptyState>
    </ScrollScreen>
  );
}
