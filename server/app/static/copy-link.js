const LABEL_RESET_DELAY_MS = 3000;

const field = document.getElementById("invitation-url");
const button = document.getElementById("copy-button");
const defaultLabel = button.textContent;

button.addEventListener("click", async () => {
  try {
    await navigator.clipboard.writeText(field.value);
    button.textContent = "Copied";
  } catch {
    field.select();
    button.textContent = "Copy the selected link";
  }
  setTimeout(() => {
    button.textContent = defaultLabel;
  }, LABEL_RESET_DELAY_MS);
});
