import type {Purchased} from '@douz/domain/contracts/catalogue';
import {Captioned} from '../../../components/Table/Captioned';
import {useFormat} from '../../../i18n/useFormat';
import {ActivityPicture} from '../../catalogue/parts/ActivityPicture';

export function PurchaseLine({
  activity,
  plan,
}: Pick<Purchased, 'activity' | 'plan'>) {
  const {name} = useFormat();
  return (
    <div className="flex min-w-0 items-center gap-3">
      <ActivityPicture icon={activity.icon} />
      <Captioned title={name(activity.names)} caption={name(plan.names)} />
    </div>
  );
}
