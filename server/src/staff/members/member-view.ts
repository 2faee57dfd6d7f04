import type {Member} from '@douz/domain/contracts/members';
import type {Subscriber} from './subscriber.queries';

/** The family's photo, else the one taken at the counter. */
export function photoUrlOf(
  {person, onSite}: Subscriber,
  publicUrl: string,
): string | null {
  const pictured = [person, onSite].find(record => record?.photoSetAt);
  return pictured
    ? `${publicUrl}/staff/members/${pictured.id}/photo?v=${pictured.photoSetAt}`
    : null;
}

export function memberView(subscriber: Subscriber, publicUrl: string): Member {
  const {person, onSite, holder} = subscriber;
  return {
    id: person.id,
    fullName: person.fullName,
    birthDate: person.birthDate,
    photoUrl: photoUrlOf(subscriber, publicUrl),
    holder,
    onSite: onSite && {
      fullName: onSite.fullName,
      birthDate: onSite.birthDate,
      phone: onSite.phone,
    },
  };
}
