body {
  margin: 0;
  background: #dcdaea;
  color: #1d1a49;
  font:
    14px/20px 'Inter-Regular',
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}
iframe {
  max-width: 100%;
  max-height: calc(100vh - 32px);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 12px 40px #1d1a4933;
}
aside {
  display: grid;
  gap: 12px;
  width: 250px;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font: 18px/24px 'Inter-Bold';
}
h2 {
  margin-top: 6px;
  font: 14px/20px 'Inter-SemiBold';
}
label {
  display: grid;
  gap: 4px;
}
label:has([type='checkbox']) {
  display: flex;
}
select,
button,
input:not([type]) {
  box-sizing: border-box;
  width: 100%;
  padding: 7px 10px;
  border: 1px solid #d5d3e6;
  border-radius: 10px;
  background: #f7f6fb;
  color: inherit;
  font: inherit;
}
input[type='file'] {
  width: 100%;
}
button {
  cursor: pointer;
}
.data-notice {
  padding: 10px 12px;
  border-radius: 12px;
  background: #fff2e0;
  color: #8a4b00;
}
