body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  margin: 0;
  padding: 12px;
  background: #e9edf2;
  color: #222b38;
  font: 14px/1.4 system-ui;
}

iframe {
  width: 390px;
  height: 844px;
  border: 8px solid #222b38;
  border-radius: 32px;
  background: #222b38;
}

form {
  display: grid;
  gap: 12px;
  width: 290px;
}

h1,
p {
  margin: 0;
}

h1 {
  font-size: 20px;
}

fieldset {
  display: grid;
  margin: 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: white;
}

legend {
  float: left;
  padding: 0 0 4px;
  font-weight: 700;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}

select,
button,
input:not([type]) {
  box-sizing: border-box;
  width: 156px;
  padding: 4px 6px;
  border: 1px solid #aab4c2;
  border-radius: 6px;
  background: white;
  color: inherit;
  font: inherit;
}

button {
  justify-self: end;
  background: #f4f6f9;
  cursor: pointer;
}

button[type='reset'] {
  width: 100%;
}

input:invalid {
  border-color: #c0322b;
}
