const SELECTOR = ['checkbox', 'radio', 'switch', 'tab']
  .map(role => `div[role="${role}"]`)
  .join();

/** A `keydown` listener. react-native-web presses only buttons on Space. */
export function pressOnSpace(event) {
  if (event.key === ' ' && event.target.matches(SELECTOR)) {
    event.preventDefault();
    if (!event.repeat) {
      event.target.click();
    }
  }
}
