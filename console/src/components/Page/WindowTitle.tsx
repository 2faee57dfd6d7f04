export function WindowTitle({title}: {title: string}) {
  return <title>{`${title} · Douz`}</title>;
}
