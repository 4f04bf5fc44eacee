@import './fonts.css';

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  background: #dce3e2;
  color: #1a1a1a;
  font: 14px/20px 'Inter-Regular';
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 8px solid #1a1a1a;
  border-radius: 52px;
  background: #fff;
}
aside {
  width: 320px;
  height: min(844px, 100dvh - 40px);
  overflow: auto;
}
h1,
h2,
strong {
  color: #1a1a1a;
  font-family: 'Inter-SemiBold';
  font-weight: normal;
}
h1 {
  color: #00726c;
  font-size: 22px;
}
h2 {
  margin: 24px 0 8px;
  font-size: 15px;
}
a,
label,
p {
  display: block;
  margin: 0 0 6px;
  padding: 10px 14px;
  border-radius: 8px;
  background: #fff;
  color: #5f5f5f;
  overflow-wrap: anywhere;
  text-decoration: none;
}
a strong {
  display: block;
}
a:hover {
  background: #e6f7f9;
}
label {
  display: flex;
  justify-content: space-between;
  color: #1a1a1a;
  accent-color: #00726c;
}

@media (max-width: 800px) {
  body {
    display: block;
    height: auto;
  }
  iframe {
    display: block;
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  aside {
    width: auto;
    height: auto;
    padding: 16px;
  }
}
