.system-dialog {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 320px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color: #172433;
  font:
    15px/21px Inter_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog.wide {
  width: 720px;
}

.system-dialog::backdrop {
  background: rgb(23 36 51 / 50%);
}

.system-dialog h2 {
  margin: 0;
  outline: 0;
  font: 17px/22px Inter_600SemiBold;
}

.system-dialog p {
  margin: 0;
  overflow: auto;
  color: #5b6778;
  white-space: pre-wrap;
}

.system-dialog input {
  padding: 12px;
  border: 1px solid #cfd6df;
  border-radius: 8px;
  font: inherit;
}

.system-dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
}

.system-dialog button {
  flex: 1 1 auto;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: #e8ecf1;
  color: inherit;
  font: 16px Inter_600SemiBold;
  cursor: pointer;
}

.system-dialog button.primary {
  background: #2563eb;
  color: white;
}

.system-dialog button.destructive {
  background: #fee2e2;
  color: #b91c1c;
}
