/** Two soft lights behind the page, hung off its top. */
export function Glows() {
  return (
    <div
      aria-hidden
      className="pointer-events-none absolute inset-x-0 top-0 -z-10 h-[32rem] max-h-full overflow-hidden print:hidden">
      <div className="absolute -end-56 -top-56 size-[28rem] bg-[radial-gradient(closest-side,var(--violet),transparent)] opacity-20 md:-end-64 md:-top-96 md:size-[52rem]" />
      <div className="absolute -start-56 -top-56 size-[28rem] bg-[radial-gradient(closest-side,var(--lime),transparent)] opacity-20 md:-start-72 md:-top-96 md:size-[46rem]" />
    </div>
  );
}
