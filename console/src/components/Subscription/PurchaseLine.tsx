import type {Purchased} from '@douz/domain/contracts/catalogue';
import {ActivityPicture} from '../../assets/ActivityPicture';
import {useFormat} from '../../i18n/useFormat';
import {Captioned} from '../Table/Captioned';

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
