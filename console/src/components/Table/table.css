.table-frame {
  @apply relative -mx-3 overflow-x-auto;
}

.data-table {
  @apply w-full outline-none;
}

.data-table :is(tr, th, td) {
  @apply rounded-xl outline-none -outline-offset-2 data-[focus-visible]:outline-violet;
}

.data-table th {
  @apply px-3 pb-2 text-start text-small font-medium text-ink-hint;
}

.data-table tbody tr {
  @apply border-t border-hairline data-[hovered]:cursor-pointer data-[hovered]:bg-raised data-[pressed]:opacity-70;
}

.data-table td {
  @apply h-14 px-3 py-1.5;
}

.data-table [data-end] {
  @apply text-end;
}

.data-table [data-bare] > div {
  @apply flex items-center justify-end;
}

/* On a phone each row is a block: its name and actions, then a line per column. */
@media not all and (min-width: theme('screens.sm')) {
  .data-table thead {
    @apply sr-only;
  }

  .data-table tbody tr {
    @apply flex flex-wrap items-center gap-x-2 gap-y-1.5 rounded-none p-3 first:border-t-0;
  }

  .data-table td {
    @apply h-auto min-w-0 flex-1 basis-40 p-0 [overflow-wrap:anywhere];
  }

  .data-table td[data-bare] {
    @apply flex-none;
  }

  .data-table td[data-label] {
    @apply order-1 flex basis-full items-baseline justify-between gap-4 text-end;
    @apply before:max-w-[50%] before:shrink-0 before:text-start before:text-small before:text-ink-hint before:content-[attr(data-label)];
  }
}
