import {useMutation} from '@tanstack/react-query';

export function Copyable({text}: {text: string}) {
  const copy = useMutation({
    mutationFn: () => navigator.clipboard.writeText(text),
  });
  return (
    <button
      type="button"
      className="copyable"
      title="Click to copy"
      onClick={() => copy.mutate()}
      onBlur={copy.reset}>
      {text}
      {copy.isSuccess && <span className="soft"> copied</span>}
    </button>
  );
}
