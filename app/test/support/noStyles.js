// Stands for global.css, which setUp.ts registers in its compiled form.
