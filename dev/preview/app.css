/* Roboto is the first font of react-native-web's system stack that Linux resolves. Inter is closer to a phone's. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter-Regular'), local('Roboto');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter Medium'), local('Inter-Medium'), local('Roboto Medium');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter-SemiBold'), local('Roboto Bold');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter Bold'), local('Inter-Bold'), local('Roboto Bold');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

/* A 320-point phone has a plain status bar and no home indicator. */
@media (max-width: 320px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
  body::before,
  body::after {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
  overflow-anchor: none;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone dims a disabled switch. */
div:has(> input[role='switch']:disabled) {
  opacity: 0.5;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The camera cutout and the home indicator. */
body::before,
body::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 100000;
  border-radius: 16px;
  transform: translateX(-50%);
  pointer-events: none;
}
body::before {
  top: 10px;
  width: 108px;
  height: 28px;
  background: #000;
}
body::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8889;
}

/* react-native-web's switch gets the shape of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  inset-inline-start: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  inset-inline-start: 22px !important;
}
