/* By PostScript name, as the phones know them. */
@font-face {
  font-family: Poppins-Regular;
  src: url('@douz/app/src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('@douz/app/src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('@douz/app/src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('@douz/app/src/assets/fonts/Poppins-Bold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('@douz/app/src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('@douz/app/src/assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('@douz/app/src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('@douz/app/src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}
