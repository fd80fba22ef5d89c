:focus-visible {
  outline: 2px solid #0073e6;
  outline-offset: 2px;
}

:is(input, textarea, select):focus-visible {
  outline-offset: -1px;
}

/* Two 12-hour inputs fit side by side on a 320 px screen only without their icons. */
@media (max-width: 359px) {
  ::-webkit-calendar-picker-indicator {
    display: none;
  }
}
