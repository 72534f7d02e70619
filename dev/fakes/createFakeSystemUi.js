export function createFakeSystemUi() {
  const state = { isSplashVisible: true, theme: "system" };

  return {
    hideSplashScreen() {
      state.isSplashVisible = false;
    },
    setTheme(theme) {
      state.theme = theme;
    },
    getState: () => state,
  };
}
