@import '@fontsource-variable/inter/wght.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter is close to the system fonts of both phones. */
body *:not([style*='MaterialDesignIcons']) {
  font-family: 'Inter Variable', sans-serif !important;
}
