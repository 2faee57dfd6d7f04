import {Button} from '../../../components/Button/Button';
import {Text} from '../../../components/Text/Text';

interface Props {
  label: string;
  /** Disables the button, and is written above it. */
  obstacle?: string;
  disabled?: boolean;
  busy?: boolean;
  onPress: () => unknown;
}

export function GuardedButton({obstacle, disabled, ...button}: Props) {
  return (
    <>
      {obstacle !== undefined && (
        <Text variant="small" colour="ink-soft" centred>
          {obstacle}
        </Text>
      )}
      <Button {...button} disabled={disabled || obstacle !== undefined} />
    </>
  );
}
