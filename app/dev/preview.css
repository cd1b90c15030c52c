@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

/* A phone draws neither scroll bars that take space nor a focus ring on inputs. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-web aligns text by its first letter. A phone aligns it by the layout direction. */
[dir='rtl'] [dir='auto']:not(input) {
  direction: rtl;
}
[dir='ltr'] [dir='auto']:not(input) {
  direction: ltr;
}
