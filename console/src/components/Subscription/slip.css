@media print {
  body:has(> .slip) > :not(.slip) {
    display: none !important;
  }
}
