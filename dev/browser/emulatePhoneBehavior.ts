import { Keyboard, TextInput } from "react-native";

const MAX_CLICK_DISTANCE = 16;

/** On a phone, a swipe cancels the press that it started on. A mouse drag still ends in a click. */
function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), { capture: true });
  document.addEventListener(
    "click",
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** On a phone, a hidden view takes no focus. A browser needs `inert` for that. */
function makeHiddenViewsInert(): void {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === "true";
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ["aria-hidden"] });
}

/** Adds the React Native functions that the app or the bottom sheet call and the web port lacks. */
function addMissingFunctions(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Keyboard, { isVisible: () => document.activeElement instanceof HTMLInputElement });
}

/** Phones overlay their scroll bars, and stop at the edge instead of navigating back. */
function addPhoneStyles(): void {
  const textContent = "* { scrollbar-width: none; overscroll-behavior: none; }";
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}

export function emulatePhoneBehavior(): void {
  suppressClicksAfterDrags();
  makeHiddenViewsInert();
  addMissingFunctions();
  addPhoneStyles();
}
