.watch {
  --case: light-dark(#04222b, #39424a);
  position: relative;
  justify-self: center;
  padding: 14px 0;
}
/* The strap, and the crown. */
.watch::before,
.watch::after {
  content: '';
  position: absolute;
}
.watch::before {
  inset: 0 32px;
  border-radius: 8px;
  background: #00707a;
}
.watch::after {
  top: 56px;
  left: 100%;
  width: 6px;
  height: 26px;
  border-radius: 0 4px 4px 0;
  background: var(--case);
}
.watch-screen {
  position: relative;
  display: grid;
  align-content: center;
  gap: 3px;
  width: 132px;
  height: 152px;
  padding: 8px;
  border: 5px solid var(--case);
  border-radius: 40px;
  background: #000;
  color: #f9fafb;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.watch-screen p {
  color: #9fb0b8;
}
.watch-screen strong {
  color: #40e0d0;
  font-size: 32px;
  line-height: 1.05;
}
.watch-buttons {
  display: flex;
  gap: 4px;
  margin-top: 8px;
}
.watch-buttons button {
  flex: 1;
  height: 34px;
  padding: 0;
  border: 0;
  border-radius: 17px;
  background: #2b3137;
  color: inherit;
  font-family: Comfortaa-Bold, sans-serif;
}
.watch-buttons button:last-child {
  background: #40e0d0;
  color: #04222b;
}
.watch-buttons button:active {
  opacity: 0.7;
}
