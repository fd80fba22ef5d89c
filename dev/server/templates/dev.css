h2:first-child {
  margin-top: 0;
}
dl,
dd {
  margin: 0;
}
dl div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 8px;
  margin-top: 8px;
}
dt {
  color: #64748b;
  text-transform: capitalize;
}
code {
  font-size: 14px;
  user-select: all;
}
summary {
  cursor: pointer;
}
label {
  display: block;
  margin-bottom: 6px;
  font-weight: 700;
}
input {
  width: 100%;
  padding: 12px;
  border: 1px solid #64748b;
  border-radius: 12px;
  font: inherit;
  font-size: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 0 12px;
  max-width: 852px;
  margin: 0 auto;
}
.test-badge {
  padding: 4px 10px;
  border-radius: 999px;
  background: #f5b301;
  font-size: 12px;
  font-weight: 700;
}
.amount {
  margin-top: 12px;
  font-size: 32px;
}
.error {
  color: #c0392b;
}
.outlined {
  margin-top: 8px;
  background: #fff;
  color: #0073e6;
  box-shadow: inset 0 0 0 1px #0073e6;
}
.chips {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.chips button {
  flex: 1;
  min-height: 44px;
  border: 1px solid #e3e3e5;
  border-radius: 999px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-transform: capitalize;
  cursor: pointer;
}
.chips [aria-pressed="true"] {
  border-color: #ffa500;
  background: #fff4e6;
  font-weight: 700;
}
.mail-text {
  white-space: pre-wrap;
}
