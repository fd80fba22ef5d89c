* {
  box-sizing: border-box;
}
body {
  min-height: 100vh;
  margin: 0;
  padding: 12px 12px 32px;
  background: #ffa500 linear-gradient(#fff, #ffa500);
  color: #0f172a;
  font:
    15px/1.45 system-ui,
    -apple-system,
    "Segoe UI",
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin: clamp(0px, 10vh - 60px, 32px) 0 12px;
  font-size: 22px;
  font-weight: 800;
}
h1 {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
  line-height: 1.25;
}
h2 {
  margin: 20px 0 0;
  font-size: 18px;
}
p,
ul {
  margin: 8px 0 0;
}
a {
  color: #0073e6;
}
hr {
  margin: 12px 0;
  border: 0;
  border-top: 1px solid #e3e3e5;
}
.card {
  max-width: 420px;
  margin: 0 auto 12px;
  padding: 16px;
  border: 1px solid #e3e3e5;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 4px 12px #0f172a14;
}
.wide {
  max-width: 720px;
  padding: 24px;
}
.centered {
  text-align: center;
  text-wrap: balance;
}
.secondary {
  color: #64748b;
  font-size: 14px;
}
.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 13px 20px;
  border: 0;
  border-radius: 12px;
  background: #0073e6;
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  background: #64748b;
  color: #fff;
  font-size: 12px;
  font-weight: 700;
}
.badge.active {
  background: #027a3a;
}
.badge.checked_in {
  background: #0073e6;
}
.pass > :first-child {
  margin: 0 0 4px;
}
.pass h1 {
  font-size: clamp(18px, 3.6vh, 26px);
}
.pass img {
  display: block;
  width: min(296px, 100%, max(185px, 46vh));
  aspect-ratio: 1;
  margin: 0 auto -8px;
  image-rendering: pixelated;
}
