require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// CanvasKit is loaded outside the test sandbox, so its instanceof checks reject the sandbox's arrays.
const { Shader, TRANSPARENT } = global.CanvasKit;
const makeLinearGradient = Shader.MakeLinearGradient;
Shader.MakeLinearGradient = (start, end, colors, ...options) => {
  const components = TRANSPARENT.constructor.from(colors.flatMap((color) => [...color]));
  return makeLinearGradient(start, end, components, ...options);
};

// The default of 1 s is too short for a whole-app render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
