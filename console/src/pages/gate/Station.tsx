import type {Face} from '@douz/domain/contracts/gate';
import clsx from 'clsx';
import {Camera, Maximize4, VolumeHigh, VolumeSlash} from 'iconsax-reactjs';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {tokenIn} from '../../utils/scanner/layouts';
import {useScanner} from '../../utils/scanner/useScanner';
import {PeoplePanel} from './people/PeoplePanel';
import {RosterList} from './people/RosterList';
import {Stage} from './stage/Stage';
import {Switch} from './Switch';
import {useCheckpoint} from './useCheckpoint';
import {useFullScreen} from './useFullScreen';
import './station.css';

// In the search box, only what is longer than any name can be a scan.
const SHORTEST_SCAN = {inField: 100, elsewhere: 4};

export function Station({facilityId}: {facilityId: string}) {
  const {t} = useTranslation();
  const [hasSound, setSound] = useState(true);
  const [hasCamera, setCamera] = useState(false);
  const [isFull, setFull] = useFullScreen();
  const [searchesWiped, setSearchesWiped] = useState(0);
  const checkpoint = useCheckpoint(facilityId, hasSound);
  const stage = useRef<HTMLDivElement>(null);
  const revealStage = () => stage.current?.scrollIntoView();

  useScanner((strokes, inField) => {
    if (strokes.length < SHORTEST_SCAN[inField ? 'inField' : 'elsewhere']) {
      return false;
    }
    if (inField) {
      setSearchesWiped(searchesWiped + 1);
    }
    checkpoint.scan(tokenIn(strokes));
    revealStage();
    return true;
  });

  function choose(face: Face) {
    checkpoint.consider(face);
    revealStage();
  }

  return (
    <div
      className={clsx(
        'grid grid-cols-1 gap-4 lg:grid-cols-[minmax(0,1fr)_22rem] lg:grid-rows-1',
        isFull
          ? 'station-cover fixed inset-0 z-30 overflow-y-auto bg-page p-4 max-lg:auto-rows-max'
          : 'lg:h-[calc(100dvh-12rem)] lg:min-h-[33rem] lg:[[role=tabpanel]>&]:h-[calc(100dvh-16rem)]',
      )}>
      <div
        ref={stage}
        className="flex min-h-[calc(100dvh-12rem)] scroll-my-4 flex-col gap-3 lg:min-h-0">
        <Stage checkpoint={checkpoint} hasCamera={hasCamera} />
        <div className="flex flex-wrap gap-2 [&>:last-child]:ms-auto">
          <Switch
            glyph={Camera}
            label={t('gate.camera.label')}
            isOn={hasCamera}
            onChange={setCamera}
          />
          <Switch
            glyph={hasSound ? VolumeHigh : VolumeSlash}
            label={t('gate.sound')}
            isOn={hasSound}
            onChange={setSound}
          />
          <Switch
            glyph={Maximize4}
            label={t('gate.fullScreen')}
            isOn={isFull}
            onChange={setFull}
          />
        </div>
      </div>
      <PeoplePanel key={searchesWiped} onChoose={choose}>
        <RosterList facilityId={facilityId} onChoose={choose} />
      </PeoplePanel>
    </div>
  );
}
