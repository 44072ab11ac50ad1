@import './fonts.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/*
 * On a phone, a covered screen keeps its layout. The web stack sets `display: none`, under which
 * FlashList measures every row as 0 high and so renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

.withheld {
  max-width: 440px;
  margin: auto;
  padding: 24px;
  font: 16px/1.5 Inter-Regular;
}

.withheld h1 {
  font: 22px/1.3 Inter-Bold;
}

.system-notice {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 100000;
  padding: 12px 16px;
  border-radius: 14px;
  background: #2b2f36f2;
  color: #fff;
  font: 14px/1.4 Inter-Medium;
  pointer-events: none;
}

/* The launch screen. */
#app:empty {
  background: #0b1f36 url('/favicon.svg') center / 96px no-repeat;
}

.sample-progress {
  flex: 1;
  align-content: center;
  padding: 24px;
  background: #0b1f36;
  color: #fff;
  font: 16px/1.5 Inter-Regular;
  text-align: center;
}

.sample-progress h1 {
  font: 22px/1.3 Inter-Bold;
}

.sample-progress progress {
  width: 240px;
  height: 8px;
  margin-top: 20px;
  overflow: hidden;
  border-radius: 4px;
  appearance: none;
}

.sample-progress ::-webkit-progress-bar {
  background: #ffffff26;
}

.sample-progress ::-webkit-progress-value {
  background: #8eb021;
  transition: width 0.3s;
}
