/* It covers only the status bar, so that it never intercepts a tap on the app. */
.notification-banner {
  position: fixed;
  inset: 3px 8px auto;
  z-index: 1;
  display: grid;
  align-content: center;
  height: 42px;
  padding: 0 14px;
  border-radius: 14px;
  background: #2b2f2f;
  color: #fff;
  font: 12px/16px Inter-Regular;
  cursor: pointer;
}

/* Generated content, so that a test's search for the app's text never matches it. */
.notification-banner::before,
.notification-banner::after {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.notification-banner::before {
  content: attr(data-title);
  font-family: Inter-SemiBold;
}
.notification-banner::after {
  content: attr(data-body);
}

@media (height < 740px) {
  .notification-banner {
    top: 1px;
    grid-template-columns: auto 1fr;
    column-gap: 8px;
    height: 18px;
  }
}
