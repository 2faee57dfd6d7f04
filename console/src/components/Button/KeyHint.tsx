export function KeyHint({children}: {children: string}) {
  return (
    <kbd
      aria-hidden
      className="rounded-md border border-current px-1.5 font-sans text-small font-medium max-md:hidden">
      {children}
    </kbd>
  );
}
