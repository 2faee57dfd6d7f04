@tailwind base;
@tailwind components;
@tailwind utilities;

@layer components {
  .column {
    @apply w-full max-w-column self-center;
  }

  .surface {
    @apply gap-3 rounded-3xl border bg-card p-4;
  }

  .menu-row {
    @apply min-h-16 flex-row items-center gap-3 rounded-2xl border border-rim bg-card py-2.5 pe-4 ps-3;
  }
}
