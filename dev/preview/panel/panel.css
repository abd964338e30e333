body {
  margin: 0;
  color-scheme: light dark;
  background: light-dark(#e4e7eb, #131416);
  color: light-dark(#000, #fff);
  font: 14px/20px Inter-Regular;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
}
iframe {
  width: 390px;
  height: clamp(568px, 100vh - 40px, 844px);
  border: 8px solid light-dark(#17181a, #34363a);
  border-radius: 54px;
  box-shadow: 0 20px 50px #0003;
}
aside {
  display: grid;
  gap: 12px;
  align-content: start;
  width: 270px;
  /* Reserves room for a full log, so that a new entry does not move the controls. */
  min-height: min(680px, 100vh - 40px);
}
h1 {
  margin: 0;
  font: 28px/34px Literata-SemiBold;
}
p {
  margin: 0;
  color: light-dark(#555, #ababab);
}
b {
  color: light-dark(#000, #fff);
  font-family: Inter-Medium;
  white-space: nowrap;
}
button {
  height: 46px;
  border: 0;
  border-radius: 14px;
  background: #0064dc;
  color: #fff;
  font: 15px Inter-SemiBold;
  cursor: pointer;
  &:active {
    opacity: 0.7;
  }
}
.card {
  padding: 0 14px;
  border-radius: 14px;
  background: light-dark(#fff, #232427);
  overflow-wrap: anywhere;
  > * {
    padding: 12px 0;
  }
  > * + * {
    border-top: 1px solid light-dark(#e0e0e0, #38383a);
  }
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
select {
  border: 0;
  background: light-dark(#fff, #232427);
  color: light-dark(#0064dc, #409cff);
  font: inherit;
  text-align: right;
}
input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #0064dc;
}
