.share-sheet {
  box-sizing: border-box;
  width: 390px;
  max-width: 100%;
  margin-bottom: 0;
  padding: 20px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font:
    14px system-ui,
    sans-serif;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.share-sheet pre {
  max-height: 50vh;
  margin: 0 0 16px;
  overflow: auto;
  font: inherit;
  white-space: pre-wrap;
}

.share-sheet button {
  height: 44px;
  margin-right: 20px;
  padding: 0 20px;
}
