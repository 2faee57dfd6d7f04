import {useId, type PropsWithChildren} from 'react';

/** A titled group of a long form's fields. */
export function FormPart({
  title,
  hint,
  children,
}: PropsWithChildren<{title: string; hint: string}>) {
  const titleId = useId();
  return (
    <div
      role="group"
      aria-labelledby={titleId}
      className="mb-3 flex flex-col border-t border-hairline pt-4">
      <h3 id={titleId} className="text-section">
        {title}
      </h3>
      <p className="mb-3 text-small font-normal text-ink-hint">{hint}</p>
      {children}
    </div>
  );
}
