import {Label, ProgressBar} from 'react-aria-components';
import {ShareBar} from '../../components/Bar/ShareBar';

export function RunProgress({
  label,
  percent,
}: {
  label: string;
  percent: number;
}) {
  return (
    <ProgressBar value={percent} className="flex flex-col gap-2">
      {({valueText}) => (
        <>
          <span className="flex justify-between gap-4">
            <Label>{label}</Label>
            <span className="shrink-0 font-semibold text-violet-ink">
              {valueText}
            </span>
          </span>
          <span className="motion-safe:animate-pulse">
            <ShareBar percent={Math.max(3, percent)} hue="violet" />
          </span>
        </>
      )}
    </ProgressBar>
  );
}
