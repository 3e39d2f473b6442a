body {
  margin: 0;
}

#pages {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-gutter: stable;
  outline: none;
  touch-action: pan-x pan-y;
  -webkit-touch-callout: none;
}

#pages .page {
  margin-block: 8px;
  box-shadow: 0 0 0 0.5px rgb(0 0 0 / 14%);
}
