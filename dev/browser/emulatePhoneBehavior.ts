import { Keyboard, TextInput } from "react-native";

const MAX_CLICK_DISTANCE = 16;

/**
 * On a phone, a swipe cancels the press that it started on, and lifting a finger never presses a
 * view that appeared under it during a hold. A browser sends a click in both cases.
 */
function suppressStrayClicks(): void {
  let press: PointerEvent | undefined;
  document.addEventListener("pointerdown", (event) => (press = event), { capture: true });
  document.addEventListener(
    "click",
    (click) => {
      const isKeyboardClick = click.detail === 0;
      if (isKeyboardClick || !press) return;
      const hasMoved = Math.hypot(click.x - press.x, click.y - press.y) > MAX_CLICK_DISTANCE;
      const isCovered = (press.target as Element).closest("[inert]") !== null;
      if (hasMoved || isCovered) click.stopPropagation();
    },
    { capture: true },
  );
}

/** On a phone, only a scroll view scrolls. A browser also scrolls a clipped view to show its content. */
function keepClippedViewsStill(): void {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === "hidden")
        target.scrollTo(0, 0);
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
  suppressStrayClicks();
  keepClippedViewsStill();
  makeHiddenViewsInert();
  addMissingFunctions();
  addPhoneStyles();
}
