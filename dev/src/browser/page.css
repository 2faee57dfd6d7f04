@import './fonts.css';

html,
body {
  height: 100%;
}

body {
  display: flex;
  overflow: hidden;
  /* The phone and the panel keep their places when the app reads from the right. */
  direction: ltr;
}

#phone {
  flex: 1;
  min-width: 0;
  /* Fixed and absolute layers stay on the phone's screen. */
  contain: strict;
}

html[dir='rtl'] #phone {
  direction: rtl;
}

#app {
  display: flex;
  height: 100%;
}

/* The width from which mount.tsx loads the panel. */
@media (min-width: 840px) {
  #phone {
    flex: 0 0 412px;
  }

  #panel {
    flex: 1;
    min-width: 0;
  }
}

.hosted-page,
.pdf-pages {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
}

.pdf-pages {
  overflow-y: auto;
}

.pdf-pages canvas {
  width: 100%;
  margin-bottom: 8px;
}
