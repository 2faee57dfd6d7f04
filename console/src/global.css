@import '@fontsource/poppins/latin-400.css';
@import '@fontsource/poppins/latin-500.css';
@import '@fontsource/poppins/latin-600.css';
@import '@fontsource/poppins/latin-700.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-400.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-500.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-600.css';
@import '@fontsource/ibm-plex-sans-arabic/arabic-700.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* Arabic letters look smaller than Poppins at the same size. */
  html:lang(ar) {
    font-size: 106.25%;
  }

  body {
    @apply break-words bg-page text-body font-medium text-ink antialiased;
  }
}

@layer components {
  .focus-ring {
    @apply outline-none focus-visible:outline-violet data-[focus-visible]:outline-violet;
  }

  .pressable {
    @apply focus-ring cursor-pointer transition-opacity hover:brightness-95 active:opacity-70 data-[disabled]:cursor-default data-[disabled]:opacity-40 data-[pressed]:opacity-70;
  }

  .surface {
    @apply rounded-3xl border border-rim bg-card shadow-soft;
  }

  .field {
    @apply flex min-w-0 flex-col gap-1 data-[disabled]:opacity-50;
  }

  .field-box {
    @apply flex min-h-12 w-full min-w-0 items-center gap-2 rounded-2xl border border-outline bg-transparent px-4 text-start outline-none focus-within:border-violet focus-within:ring-1 focus-within:ring-violet;
  }

  .field[data-invalid] .field-box {
    @apply border-danger-ink ring-danger-ink;
  }

  .field-input {
    @apply w-full min-w-0 flex-1 self-stretch bg-transparent outline-none placeholder:font-normal placeholder:text-ink-hint;
  }

  /* What is typed has its own direction, but starts where its label does. */
  .field-input:lang(ar) {
    @apply text-right;
  }

  .popover {
    @apply max-w-[calc(100vw-1.5rem)] overflow-auto rounded-2xl border border-hairline bg-sheet p-2 shadow-floating outline-none motion-safe:data-[entering]:animate-fade;
  }

  .menu-row {
    @apply flex min-h-11 cursor-pointer items-center gap-3 rounded-xl px-3 py-1.5 outline-none -outline-offset-2 data-[focused]:bg-quiet data-[focus-visible]:outline-violet;
  }

  .chip {
    @apply pressable flex min-h-11 shrink-0 items-center gap-2 whitespace-nowrap rounded-full bg-quiet px-4 font-semibold data-[selected]:bg-action data-[selected]:text-on-action;
  }
}
