import {Button} from '../../../components/Button/Button';

interface Props {
  note?: string;
  onPress: () => void;
  children: string;
}

/** Dark in both themes, as the bright ground under it does not change. */
export function SignalButton({note, onPress, children}: Props) {
  return (
    <div className="flex flex-wrap items-center justify-center gap-x-4 gap-y-2">
      <Button
        className="min-h-12 !bg-on-hue !px-8 !text-code-paper focus-visible:!outline-on-hue"
        onPress={() => onPress()}>
        {children}
      </Button>
      {note && <p>{note}</p>}
    </div>
  );
}
