/** English texts that the tests of several screens expect. */
export const WRITE_ERROR_TEXT = /^That could not be saved/;
export const DISCARD_TITLE = 'Leave without saving?';
