import {Copy} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button/IconButton';
import {toast} from '../../../components/Toast/toast';

export function SecretLine({
  kind,
  value,
}: {
  kind: 'key' | 'address';
  value: string;
}) {
  const {t} = useTranslation();

  async function copy() {
    try {
      await navigator.clipboard.writeText(value);
      toast.success(t('gate.keys.copied'));
    } catch {
      toast.error(t('gate.keys.notCopied'));
    }
  }

  return (
    <div
      role="group"
      aria-label={t(`gate.keys.${kind}.label`)}
      className="flex flex-col gap-1">
      <p className="font-semibold">{t(`gate.keys.${kind}.label`)}</p>
      <div className="flex items-center gap-2 rounded-2xl bg-quiet py-1 pe-1 ps-4">
        <code dir="ltr" className="min-w-0 flex-1 select-all break-all py-2">
          {value}
        </code>
        <IconButton
          glyph={Copy}
          label={t(`gate.keys.${kind}.copy`)}
          onPress={copy}
        />
      </div>
      <p className="text-small font-normal text-ink-hint">
        {t(`gate.keys.${kind}.hint`)}
      </p>
    </div>
  );
}
