// Enhancements only: every form also works without this script.

const REPEAT_SUBMISSION_INTERVAL_MS = 2000;

for (const input of document.querySelectorAll('input[name=timeZone]')) {
  input.value = Intl.DateTimeFormat().resolvedOptions().timeZone;
}

for (const button of document.querySelectorAll('.password-input button')) {
  const input = button.previousElementSibling;
  button.hidden = false;
  button.addEventListener('click', () => {
    const wasMasked = input.type === 'password';
    input.type = wasMasked ? 'text' : 'password';
    button.textContent = wasMasked ? button.dataset.hideLabel : button.dataset.showLabel;
  });
}

// After a double tap, the browser would show the second response: that the link or email is already used.
for (const form of document.forms) {
  let lastSubmissionMs = -Infinity;
  form.addEventListener('submit', (event) => {
    if (event.timeStamp - lastSubmissionMs < REPEAT_SUBMISSION_INTERVAL_MS) event.preventDefault();
    else lastSubmissionMs = event.timeStamp;
  });
}
