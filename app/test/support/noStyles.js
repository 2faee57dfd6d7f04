// Class names do not become styles under Jest: looks are judged in the browser.
