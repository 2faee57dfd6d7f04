import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGoBack} from '../../navigation/useGoBack';
import {IconButton} from '../Button/IconButton';
import {Backward} from '../Icon/marks';
import {Text} from '../Text/Text';

interface Props {
  title?: string;
  end?: ReactNode;
  onBack?: () => void;
}

export function InnerHeader({title, end, onBack}: Props) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      {/* The ground keeps the button clear over a picture. */}
      <View className="rounded-full bg-page">
        <IconButton
          mirrored
          glyph={Backward}
          label={t('common.back')}
          onPress={onBack ?? goBack}
        />
      </View>
      <View className="flex-1">
        {title ? (
          <Text
            variant="section"
            centred
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 items-end">{end}</View>
    </View>
  );
}
