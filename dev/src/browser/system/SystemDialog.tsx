import type {PropsWithChildren} from 'react';

interface Props {
  title: string;
  /** By label. The last is the main one. */
  choices: Record<string, () => void>;
}

export function SystemDialog({
  title,
  choices,
  children,
}: PropsWithChildren<Props>) {
  return (
    <div className="system-scrim">
      <div
        role="dialog"
        aria-modal
        aria-label={title}
        className="system-dialog">
        <h2 dir="auto">{title}</h2>
        {children}
        <div className="system-choices">
          {Object.entries(choices).map(([label, choose]) => (
            <button key={label} type="button" onClick={choose}>
              {label}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
