/* Highlights, matches and the spoken sentence, on a <mark> or on a whole formula. */

mark {
  background: var(--surface);
  color: var(--text);
}

[data-highlight] {
  background: var(--fill);
  box-shadow: inset 0 -4px var(--below, transparent);
  cursor: pointer;
}

mark.commented::after {
  content: '';
  position: absolute;
  width: 7px;
  height: 7px;
  margin-inline-start: -3px;
  border-radius: 50%;
  background: var(--accent);
}

.spoken {
  text-decoration: underline 2px var(--accent);
  text-underline-offset: 0.22em;
}

.match {
  border-radius: 2px;
  outline: 1.5px solid var(--accent);
}

.current-match {
  border-radius: 2px;
  outline: 1.5px solid var(--accent);
  background: var(--accent);
  color: var(--background);
}
