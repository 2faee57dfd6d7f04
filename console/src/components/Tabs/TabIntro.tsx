import type {PropsWithChildren} from 'react';

/** A sentence on what a tab holds, then its controls. */
export function TabIntro({text, children}: PropsWithChildren<{text: string}>) {
  return (
    <div className="flex flex-wrap items-center gap-x-5 gap-y-2">
      <p className="min-w-0 flex-1 basis-72 font-normal text-ink-soft">
        {text}
      </p>
      {children}
    </div>
  );
}
