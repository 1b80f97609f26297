export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default. Sliders, rows and a zoomed photo need it.
  fullScreenGestureEnabled: false,
} as const;
