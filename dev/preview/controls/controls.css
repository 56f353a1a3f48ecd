body {
  margin: 0;
  background: #e8edf1;
  color: #1a1d1f;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#root {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

iframe {
  position: sticky;
  top: 20px;
  flex: none;
  border: 10px solid #1a1d1f;
  border-radius: 28px;
  background: white;
}

aside {
  display: grid;
  gap: 12px;
  width: 460px;
}

fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: white;
}

legend {
  float: left;
  padding: 0;
  font-weight: 700;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

input[type='text'] {
  flex: 1;
}

p,
ul {
  margin: 0;
  overflow-wrap: anywhere;
}
