export const forms = {
  required: 'Fill this in.',
  choiceRequired: 'Pick one.',
  tooShort: {
    one: 'Use at least %{count} character.',
    other: 'Use at least %{count} characters.',
  },
  tooLong: {
    one: 'Use at most %{count} character.',
    other: 'Use at most %{count} characters.',
  },
  invalid: 'This wasn’t accepted. Check it.',
  checkFields: 'Check the marked fields.',
  sendError: 'That didn’t go through. Check your connection and try again.',
  rateLimited: 'That’s the limit for now. Try again after %{time}.',
};
