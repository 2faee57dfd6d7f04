import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PagerBar, type Turn} from '../../../components/Pager/PagerBar';

const MOST_DOTS = 10;

interface Props {
  index: number;
  total: number;
  onTurn: (turn: Turn) => void;
}

export function FamilyPager({index, total, onTurn}: Props) {
  const {t} = useTranslation();
  return (
    <PagerBar
      label={t('cards.position', {place: index + 1, total})}
      previousLabel={t('cards.previous')}
      nextLabel={t('cards.next')}
      onTurn={onTurn}>
      {total <= MOST_DOTS && (
        <View className="flex-row justify-center gap-1.5">
          {Array.from({length: total}, (_, place) => (
            <View
              key={place}
              className={clsx(
                'h-1.5 rounded-full',
                place === index ? 'w-5 bg-action' : 'w-1.5 bg-outline',
              )}
            />
          ))}
        </View>
      )}
    </PagerBar>
  );
}
