// Its provider draws nothing until a native view has measured the screen.
module.exports = jest.requireActual('react-native-safe-area-context/jest/mock').default;
