/** Two soft lights behind the page, hung off its top. */
export function Glows() {
  return (
    <div
      aria-hidden
      className="pointer-events-none absolute inset-x-0 top-0 -z-10 h-[32rem] max-h-full overflow-hidden print:hidden">
      <div className="absolute -end-64 -top-96 size-[52rem] bg-[radial-gradient(closest-side,var(--violet),transparent)] opacity-20" />
      <div className="absolute -start-72 -top-96 size-[46rem] bg-[radial-gradient(closest-side,var(--lime),transparent)] opacity-20" />
    </div>
  );
}
