@font-face {
  font-family: Rubik-Regular;
  src: url("/fonts/Rubik-Regular.ttf");
}
@font-face {
  font-family: Rubik-Medium;
  src: url("/fonts/Rubik-Medium.ttf");
}
@font-face {
  font-family: Rubik-SemiBold;
  src: url("/fonts/Rubik-SemiBold.ttf");
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

body {
  margin: 0;
  background: #04081a;
  color: #f2f5ff;
  font:
    14px/1.4 Rubik-Regular,
    sans-serif;
}

#phone {
  display: flex;
  height: 100vh;
  overflow: hidden;
  user-select: none;
}
#phone input {
  outline: none;
}

/* On a phone a smaller nested text does not make its line taller. */
#phone span {
  line-height: 1;
}

/* react-native-web ignores the wheel's snapToInterval. */
#phone [role="slider"] > div {
  scroll-snap-type: y mandatory;
}
#phone [role="slider"] > div > div > div {
  scroll-snap-align: center;
}

#panel {
  display: grid;
  gap: 12px;
  padding: 16px;
  color-scheme: dark;
  accent-color: #ffb52e;
}
#panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  border: 1px solid #2b396e;
  border-radius: 12px;
}
#panel legend {
  color: #ffb52e;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
#panel button,
#panel select {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #28376f;
  color: inherit;
  font: inherit;
}
#panel button:disabled {
  opacity: 0.4;
}
#panel pre {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* In a narrower window the phone fills the viewport and the panel is below it. */
@media (min-width: 720px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
    min-height: 100vh;
  }
  #phone {
    width: 390px;
    height: min(844px, 100vh - 16px);
    border-radius: 28px;
    outline: 4px solid #2b396e;
  }
  #panel {
    width: 270px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}
