import Camera from 'iconsax-react-native/dist/esm/Camera';
import Gallery from 'iconsax-react-native/dist/esm/Gallery';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {MenuRow} from '../../../components/Menu/MenuRow';
import {Notice} from '../../../components/Notice/Notice';
import {Sheet} from '../../../components/Sheet/Sheet';
import {Text} from '../../../components/Text/Text';
import {useDevice} from '../../../device/DeviceProvider';
import type {PhotoSource} from '../../../device/prompts';
import {usePhoto} from '../../../utils/hooks/beneficiaries';
import type {Relative} from './useSaveRelative';

interface Props {
  control: Control<Relative>;
  savedUrl?: string | null;
}

export function PhotoField({control, savedUrl}: Props) {
  const {t} = useTranslation();
  const {photos, links} = useDevice();
  const {field} = useController({control, name: 'photo'});
  const [isChoosing, setChoosing] = useState(false);
  const [refusal, setRefusal] = useState<'denied' | 'unavailable'>();
  const keptUri = usePhoto(field.value === 'kept' ? savedUrl : null);
  const uri =
    typeof field.value === 'object'
      ? `data:image/jpeg;base64,${field.value.base64}`
      : keptUri;

  async function pick(source: PhotoSource) {
    setChoosing(false);
    setRefusal(undefined);
    const outcome = await photos.pick(source);
    if (outcome.status === 'picked') {
      field.onChange({base64: outcome.base64});
    } else if (outcome.status !== 'cancelled') {
      setRefusal(outcome.status);
    }
  }

  function remove() {
    setChoosing(false);
    field.onChange(savedUrl ? 'removed' : 'kept');
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setChoosing(true)}
        className="items-center gap-2 self-center py-2 active:opacity-70">
        {uri ? (
          <Image
            aria-hidden
            source={{uri}}
            className="h-24 w-24 rounded-full"
          />
        ) : (
          <IconDisc glyph={Camera} tone="violet" size={96} />
        )}
        <Text variant="title" colour="violet-ink" centred>
          {t(uri ? 'profile.photo.change' : 'profile.photo.add')}
        </Text>
      </Pressable>
      {refusal && (
        <Notice
          tone="danger"
          message={t(`profile.photo.${refusal}`)}
          action={
            refusal === 'denied'
              ? {
                  label: t('profile.photo.openSettings'),
                  onPress: () => links.openSettings(),
                }
              : undefined
          }
        />
      )}
      <Sheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('profile.photo.title')}>
        <Text colour="ink-soft">{t('profile.photo.why')}</Text>
        <View className="gap-2">
          <MenuRow
            glyph={Camera}
            label={t('profile.photo.camera')}
            onPress={() => pick('camera')}
          />
          <MenuRow
            glyph={Gallery}
            label={t('profile.photo.library')}
            onPress={() => pick('library')}
          />
          {uri ? (
            <MenuRow
              glyph={Trash}
              tone="danger"
              label={t('profile.photo.remove')}
              onPress={remove}
            />
          ) : null}
        </View>
      </Sheet>
    </>
  );
}
