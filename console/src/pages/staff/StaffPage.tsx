import {UserAdd} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {Page} from '../../components/Page/Page';
import {QueryView} from '../../components/State/QueryView';
import {useTeam} from '../../utils/hooks/team';
import {AccessDialog} from './AccessDialog';
import type {Errand} from './ColleagueMenu';
import {ColleagueDialog} from './ColleagueDialog';
import {TeamCard} from './TeamCard';

export function StaffPage() {
  const {t} = useTranslation();
  const team = useTeam();
  const [errand, setErrand] = useState<
    Errand | {change: 'invite'; person?: undefined}
  >();
  const close = () => setErrand(undefined);
  const invite = (
    <Button glyph={UserAdd} onPress={() => setErrand({change: 'invite'})}>
      {t('staff.invite')}
    </Button>
  );
  return (
    <Page
      title={t('frame.sections.staff')}
      description={t('staff.description')}
      actions={invite}>
      <QueryView query={team}>
        {people => <TeamCard people={people} onErrand={setErrand} />}
      </QueryView>
      {errand &&
        (errand.change === 'invite' || errand.change === 'edit' ? (
          <ColleagueDialog person={errand.person} onClose={close} />
        ) : (
          <AccessDialog
            person={errand.person}
            change={errand.change}
            onClose={close}
          />
        ))}
    </Page>
  );
}
