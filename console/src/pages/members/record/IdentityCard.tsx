import type {Member} from '@douz/domain/contracts/members';
import {ageOn} from '@douz/domain/rules/calendar';
import {isSamePerson} from '@douz/domain/rules/people';
import {Edit2} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {Facts} from '../../../components/Card/Facts';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {Notice} from '../../../components/Notice/Notice';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {CorrectionDialog} from './CorrectionDialog';
import {MemberPhoto} from './MemberPhoto';

export function IdentityCard({member}: {member: Member}) {
  const {t} = useTranslation();
  const {date, phone} = useFormat();
  const today = useToday();
  const {birthDate, holder, onSite} = member;
  const facts = [
    {label: t('fields.birthDate'), value: date(birthDate)},
    {
      label: t('members.identity.age'),
      value: t('members.age', {count: ageOn(birthDate, today)}),
    },
    {
      label: t('members.identity.phone'),
      value: onSite?.phone && phone(onSite.phone),
    },
    {
      label: t('members.identity.account'),
      value: holder ? (
        <bdi>{holder.fullName}</bdi>
      ) : (
        t('members.identity.noAccount')
      ),
    },
    {
      label: t('members.identity.holderPhone'),
      value: holder && phone(holder.phone),
    },
  ];
  return (
    <Card>
      <MemberPhoto member={member} />
      <hr className="border-hairline" />
      <Facts facts={facts.filter(({value}) => value)} />
      {onSite && !isSamePerson(onSite, member) && (
        <Notice tone="warning">
          {t('members.identity.differs', {
            name: onSite.fullName,
            date: date(onSite.birthDate),
          })}
        </Notice>
      )}
      <DialogButton
        variant="outline"
        glyph={Edit2}
        label={t('members.correction.title')}>
        {close => <CorrectionDialog member={member} onClose={close} />}
      </DialogButton>
    </Card>
  );
}
