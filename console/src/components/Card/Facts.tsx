import type {ReactNode} from 'react';

interface Props {
  facts: readonly {label: string; value: ReactNode}[];
}

export function Facts({facts}: Props) {
  return (
    <dl className="flex flex-col gap-3">
      {facts.map(({label, value}, index) => (
        <div key={index} className="flex items-baseline justify-between gap-4">
          <dt className="text-ink-soft">{label}</dt>
          <dd className="min-w-0 text-end font-semibold">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
