/*
 * On a phone a covered screen keeps its layout. The browser navigator sets display: none instead, so a
 * covered list would measure 0 px, lose its scroll offset and load page after page.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
