import {memo} from 'react';
import {PixelRatio, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useTheme} from '../../theme/useTheme';
import {ERROR_CORRECTION, qrLayout} from './qrLayout';

interface Props {
  value: string;
  /** With the margin. */
  maxSize: number;
  label: string;
  testID?: string;
}

export const QrCode = memo(function FramedCode({
  value,
  maxSize,
  label,
  testID,
}: Props) {
  const {palette} = useTheme();
  const {size, margin} = qrLayout(value, maxSize, PixelRatio.get());

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      className="self-center rounded-2xl bg-code-paper"
      style={{padding: margin}}>
      <QRCode
        value={value}
        size={size}
        ecl={ERROR_CORRECTION}
        color={palette['code-ink']}
        backgroundColor={palette['code-paper']}
      />
    </View>
  );
});
