@font-face {
  font-family: 'Pretendard JP';
  font-display: swap;
  src: url('../../../src/assets/fonts/PretendardJP-Regular.otf');
}

@font-face {
  font-family: 'Pretendard JP';
  font-display: swap;
  font-weight: 600 700;
  src: url('../../../src/assets/fonts/PretendardJP-SemiBold.otf');
}
