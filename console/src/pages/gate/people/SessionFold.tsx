import type {RosterSession} from '@douz/domain/contracts/gate';
import {wallClockAt} from '@douz/domain/rules/time';
import {useState, type PropsWithChildren} from 'react';
import {
  Button,
  Disclosure,
  DisclosurePanel,
  Heading,
} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {ActivityPicture} from '../../../assets/ActivityPicture';
import {Badge} from '../../../components/Badge/Badge';
import {Icon} from '../../../components/Icon/Icon';
import {ChevronDown} from '../../../components/Icon/marks';
import {Captioned} from '../../../components/Table/Captioned';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {useNow, useZone} from '../../../utils/hooks/clock';

/** Its children are mounted, and so fetched, only while it is open. */
export function SessionFold({
  session,
  children,
}: PropsWithChildren<{session: RosterSession}>) {
  const {t} = useTranslation();
  const {name, list, ltr} = useFormat();
  const {times, rhythm} = useCatalogueWords();
  const {time} = wallClockAt(useNow(), useZone());
  const [isOpen, setOpen] = useState(false);
  const {activity, hours, planNames, entered, expected} = session;
  const isUnderWay = hours && hours.start <= time && time < hours.end;
  const details = [
    hours ? times(hours.start, hours.end) : rhythm(0),
    ...(planNames ? [name(planNames)] : []),
    ...(isUnderWay ? [t('gate.roster.now')] : []),
  ];
  return (
    <Disclosure
      isExpanded={isOpen}
      onExpandedChange={setOpen}
      className={`rounded-2xl border ${isUnderWay ? 'border-lime-ink' : 'border-hairline'}`}>
      <Heading level={3}>
        <Button
          slot="trigger"
          className="pressable flex w-full items-center gap-2.5 rounded-2xl p-2 text-start -outline-offset-2">
          <ActivityPicture icon={activity.icon} size={40} />
          <Captioned title={name(activity.names)} caption={list(details)} />
          <span aria-hidden className="ms-auto">
            <Badge tone={isUnderWay ? 'lime' : 'neutral'}>
              {ltr(`${entered} / ${expected}`)}
            </Badge>
          </span>
          <span className="sr-only">
            {t('gate.roster.count', {entered, expected})}
          </span>
          <Icon
            glyph={ChevronDown}
            className={isOpen ? 'rotate-180' : undefined}
          />
        </Button>
      </Heading>
      <DisclosurePanel>{isOpen && children}</DisclosurePanel>
    </Disclosure>
  );
}
