import {Tag} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyCard} from '../../../components/State/EmptyCard';
import {QueryView} from '../../../components/State/QueryView';
import {usePlansOnSale} from '../../../utils/hooks/counter';
import {RegistrationDesk} from './RegistrationDesk';

export function RegisterTab({facilityId}: {facilityId: string}) {
  const {t} = useTranslation();
  const query = usePlansOnSale(facilityId);
  const [served, setServed] = useState(0);
  return (
    <QueryView query={query}>
      {plans =>
        plans.length > 0 ? (
          <RegistrationDesk
            key={served}
            plans={plans}
            onDone={() => setServed(served + 1)}
          />
        ) : (
          <EmptyCard
            glyph={Tag}
            title={t('counter.register.noPlans')}
            message={t('counter.register.noPlansHint')}
          />
        )
      }
    </QueryView>
  );
}
