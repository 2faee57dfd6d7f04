import {useTranslation} from 'react-i18next';

export function Skeleton({
  height = 72,
  count = 3,
}: {
  height?: number;
  count?: number;
}) {
  const {t} = useTranslation();
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex flex-col gap-4">
      {Array.from({length: count}, (_, index) => (
        <div
          key={index}
          className="rounded-3xl bg-quiet motion-safe:animate-pulse"
          style={{height}}
        />
      ))}
    </div>
  );
}
