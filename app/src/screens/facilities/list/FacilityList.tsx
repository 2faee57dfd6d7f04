import type {Promotion} from '@douz/domain/contracts/catalogue';
import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../../assets/empty/EmptyArt';
import {Button} from '../../../components/Button/Button';
import {ListScreen} from '../../../components/Screen/ListScreen';
import type {FrameProps} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {searchDirectory, type Listing} from '../../../models/directory';
import {ActivityFilter} from './ActivityFilter';
import {FacilityRow} from './FacilityRow';
import {FacilitySearch} from './FacilitySearch';
import {SortNotice} from './SortNotice';
import {useDirectory} from './useDirectory';

interface Props extends Pick<FrameProps, 'title' | 'heading' | 'backdrop'> {
  /** Lists only its facilities, and preselects it in the one that is opened. */
  promotion?: Promotion;
}

/** About one row: a keystroke may have to draw every mounted row again. */
const DRAW_AHEAD = 120;

const idOf = (listing: Listing) => listing.facility.id;

export function FacilityList({promotion, ...frame}: Props) {
  const {t} = useTranslation();
  const {facilities, position, directory, refresh} = useDirectory(promotion);
  const [sought, setSought] = useState('');
  const [timesCleared, setTimesCleared] = useState(0);
  const [activityId, setActivityId] = useState<string>();
  const found = useMemo(
    () => searchDirectory(directory, sought, activityId),
    [directory, sought, activityId],
  );

  const list = useRef<FlashListRef<Listing>>(null);
  useEffect(
    () => list.current?.scrollToTop({animated: false}),
    [sought, activityId],
  );

  const promotionId = promotion?.id;
  const renderRow = useCallback(
    ({item}: {item: Listing}) => (
      <FacilityRow listing={item} {...{promotionId, activityId}} />
    ),
    [promotionId, activityId],
  );

  function showAll() {
    setTimesCleared(timesCleared + 1);
    setSought('');
    setActivityId(undefined);
  }

  const emptiness = directory.length > 0 ? 'noMatch' : 'none';
  return (
    <ListScreen
      {...frame}
      ref={list}
      pinned={
        <>
          <FacilitySearch key={timesCleared} onSearch={setSought} />
          <ActivityFilter value={activityId} onChange={setActivityId} />
        </>
      }
      onRefresh={refresh}
      data={found}
      drawDistance={DRAW_AHEAD}
      keyExtractor={idOf}
      renderItem={renderRow}
      ListHeaderComponent={
        found.length > 0 ? (
          <SortNotice position={position} count={found.length} />
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={facilities}>
          {() => (
            <EmptyState
              art={<EmptyArt name="search" />}
              title={t(`facilities.${emptiness}.title`)}
              message={t(`facilities.${emptiness}.message`)}>
              <Button
                variant="secondary"
                label={t(`facilities.${emptiness}.action`)}
                onPress={emptiness === 'none' ? refresh : showAll}
              />
            </EmptyState>
          )}
        </QueryView>
      }
    />
  );
}
