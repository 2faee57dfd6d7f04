import type {ManagedActivity} from '@douz/domain/contracts/managed-catalogue';
import {languages} from '@douz/domain/contracts/values';
import {Weight} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ActivityPicture} from '../../../assets/ActivityPicture';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {QueryView} from '../../../components/State/QueryView';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {useFormat} from '../../../i18n/useFormat';
import {cataloguePaths} from '../../../routes/catalogue';
import {useManagedActivities} from '../../../utils/hooks/catalogue';
import {NoneYet} from '../parts/NoneYet';
import {Tile, Tiles} from '../parts/Tile';
import {UpkeepMenu} from '../parts/UpkeepMenu';
import {ActivityDialog} from './ActivityDialog';

function ActivityTile({activity}: {activity: ManagedActivity}) {
  const name = useFormat().name(activity.names);
  const otherNames = new Set(
    languages.flatMap(language => activity.names[language] ?? []),
  );
  otherNames.delete(name);
  return (
    <Tile
      title={name}
      caption={[...otherNames].join(' · ')}
      picture={<ActivityPicture icon={activity.icon} size={56} />}
      menu={
        <UpkeepMenu
          list={cataloguePaths.activities}
          name={name}
          item={{id: activity.id, archived: false, sold: false}}
          isKept={activity.inUse}>
          {close => <ActivityDialog activity={activity} onClose={close} />}
        </UpkeepMenu>
      }
    />
  );
}

export function ActivitiesTab() {
  const {t} = useTranslation();
  const query = useManagedActivities();
  return (
    <>
      <TabIntro text={t('catalogue.activities.intro')}>
        <DialogButton label={t('catalogue.activities.add')}>
          {close => <ActivityDialog onClose={close} />}
        </DialogButton>
      </TabIntro>
      <QueryView query={query}>
        {activities =>
          activities.length > 0 ? (
            <Tiles>
              {activities.map(activity => (
                <ActivityTile key={activity.id} activity={activity} />
              ))}
            </Tiles>
          ) : (
            <NoneYet glyph={Weight} subject="activities" />
          )
        }
      </QueryView>
    </>
  );
}
