const toPathConfig = screens =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** Gives each screen an address under `/app/`. */
export const createLinking = registry => ({
  prefixes: [],
  config: {
    path: 'app',
    screens: {
      ...toPathConfig(registry.getEntries('entryScreens')),
      Workspace: {
        screens: {
          Main: {
            initialRouteName: 'Home',
            screens: toPathConfig(registry.getEntries('screens')),
          },
        },
      },
    },
  },
});
